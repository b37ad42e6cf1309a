import { buildApk, buildBundle } from '../../support/apk/apkBuilder';
import {
  CHAT_UPDATE,
  chooseChatActivity,
  createUpload,
  installEarlierChatVersion,
  openApkDetail,
  openCustomRun,
  openExplorer,
  pickFiles,
} from '../apk/explorerActions';
import type { ScreenEntry } from '../support/screenCatalog';

export const SCREENS: ScreenEntry[] = [
  { name: 'apk-explorer', navigate: openExplorer },
  {
    name: 'apk-files',
    async navigate(preview) {
      await openExplorer(preview);
      await pickFiles(
        preview,
        createUpload(
          'bubble-chat-4.2.0-arm64-v8a-release.apk',
          buildApk(CHAT_UPDATE),
        ),
        createUpload('download (1).apk', buildApk().slice(0, 500)),
        createUpload('trail-maps.xapk', buildBundle()),
      );
      await preview.getText('Bubble Chat 4.2.0').waitFor();
    },
  },
  {
    name: 'apk-update',
    async navigate(preview) {
      await installEarlierChatVersion(preview);
      await preview.page.evaluate(() =>
        window.sondaPreview.phone.apk.setState({
          archiveParserResult: 'always',
        }),
      );
      await openApkDetail(preview, buildApk(CHAT_UPDATE));
      for (const kind of ['activity', 'service']) {
        await preview.app.getByTestId(`apk-components-${kind}`).click();
      }
    },
  },
  {
    name: 'apk-refused',
    navigate: preview =>
      openApkDetail(
        preview,
        buildApk({
          ...CHAT_UPDATE,
          usesSdk: { minSdkVersion: 19, targetSdkVersion: 22 },
        }),
      ),
  },
  {
    name: 'apk-bundle',
    navigate: preview =>
      openApkDetail(preview, buildBundle(), 'trail-maps.apkm'),
  },
  {
    name: 'apk-install-dialog',
    async navigate(preview) {
      await openApkDetail(preview);
      await preview.getButton(preview.translate('apk:install.action')).click();
    },
  },
  {
    name: 'apk-invalid',
    navigate: preview =>
      openApkDetail(preview, buildApk({ manifestEntry: { content: 50 } })),
  },
  {
    name: 'apk-silent',
    phone: 'silent',
    navigate: preview => openApkDetail(preview),
  },
  {
    name: 'apk-run-apps',
    async navigate(preview) {
      await openCustomRun(preview);
      await preview.getText('AeroLink Flights').waitFor();
    },
  },
  { name: 'apk-run-dialog', navigate: chooseChatActivity },
  {
    name: 'apk-run-silent',
    phone: 'silent',
    async navigate(preview) {
      await openCustomRun(preview);
      await preview.getButton(preview.translate('retry')).waitFor();
    },
  },
];
