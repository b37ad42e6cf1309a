import {
  type ApkSpec,
  buildApk,
  DEFAULT_CERTIFICATE,
} from '../../support/apk/apkBuilder';
import { createElement } from '../../support/apk/xmlBuilder';
import type { Preview } from '../support/Preview';

const CHAT_PACKAGE = 'com.example.bubblechat';

export const CHAT_UPDATE: ApkSpec = {
  manifest: { package: CHAT_PACKAGE },
  application: { label: 'Bubble Chat' },
  permissions: ['android.permission.INTERNET', 'android.permission.READ_SMS'],
  components: [
    createElement('activity', { name: '.AccountActivity' }),
    createElement('activity', { name: '.MainActivity', exported: true }),
    createElement('service', {
      name: '.ReplyService',
      permission: 'android.permission.BIND_ACCESSIBILITY_SERVICE',
    }),
  ],
  entries: [{ name: 'lib/arm64-v8a/libchat.so', content: 40_000 }],
};

export function createUpload(
  name: string,
  bytes: Uint8Array = buildApk(),
  mimeType = 'application/vnd.android.package-archive',
) {
  return { name, mimeType, buffer: Buffer.from(bytes) };
}

export async function openExplorer(preview: Preview) {
  await preview.openTab('Device');
  await preview.app.getByTestId('category-apkExplorer').click();
}

async function answerPicker(preview: Preview, buttonLabel: string, selection) {
  const pendingChooser = preview.page.waitForEvent('filechooser');
  await preview.getButton(buttonLabel).click();
  await (await pendingChooser).setFiles(selection);
}

export function pickFiles(
  preview: Preview,
  ...uploads: ReturnType<typeof createUpload>[]
) {
  return answerPicker(
    preview,
    preview.translate('apk:explorer.pickFiles'),
    uploads,
  );
}

export function pickDirectory(preview: Preview, directoryPath: string) {
  return answerPicker(
    preview,
    preview.translate('apk:explorer.pickDirectory'),
    directoryPath,
  );
}

export async function openApkDetail(
  preview: Preview,
  bytes?: Uint8Array,
  name = 'app.apk',
) {
  await openExplorer(preview);
  await pickFiles(preview, createUpload(name, bytes));
  await preview.screenTitle
    .getByText(preview.translate('apk:detail.title'))
    .waitFor();
}

/** Makes the installed chat app an earlier version of `CHAT_UPDATE`. */
export function installEarlierChatVersion(preview: Preview) {
  const signers = [
    { sha256: DEFAULT_CERTIFICATE.sha256, sha1: '0'.repeat(40) },
  ];
  return preview.page.evaluate(
    changes =>
      window.sondaPreview.phone.apps.setState(({ apps }) => ({
        apps: apps.map(app =>
          app.packageName === changes.packageName
            ? { ...app, ...changes }
            : app,
        ),
      })),
    {
      packageName: CHAT_PACKAGE,
      versionName: '4.1.0',
      versionCode: 41,
      grantedPermissions: [
        'android.permission.INTERNET',
        'android.permission.CAMERA',
      ],
      deniedPermissions: [],
      signing: { signers, history: signers },
    },
  );
}

export async function openCustomRun(preview: Preview) {
  await openExplorer(preview);
  await preview.app.getByTestId('open-custom-run').click();
}

export async function chooseChatActivity(preview: Preview) {
  await openCustomRun(preview);
  await preview.app
    .getByPlaceholder(preview.translate('apk:run.searchApps'))
    .fill(CHAT_PACKAGE);
  await preview.getButton(/Bubble Chat/).click();
  await preview.getButton(/SettingsActivity/).click();
}
