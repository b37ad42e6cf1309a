import { sendIncomingFile } from '../../../../dev/phones/apk/documentSource';
import { PACKAGE_NAMES } from '../../../../dev/phones/apps/packageNames';
import {
  registerDirectory,
  registerDocument,
} from '../../../../dev/phones/system/documents';
import { listFindings } from '../../../../src/components/screens/ApkDetail/apkDetailModel';
import { assessInstall } from '../../../../src/domain/apk/install/installImpact';
import { buildApk, buildBundle } from '../../../support/apk/apkBuilder';
import { readFromBytes } from '../../../support/apk/readTestApk';
import type { Scenario } from '../support/runScenario';

// It has the package name of an installed app, but another signer.
const APK_BYTES = buildApk({ manifest: { package: PACKAGE_NAMES.chat } });
const APK_FILE = new File([APK_BYTES], 'app.apk');
const parsedApk = readFromBytes(APK_BYTES);
const BUNDLE = new File([buildBundle({ isDeflated: true })], 'app.apkm');

export const APK_SCENARIOS: Record<string, Scenario> = {
  apkDetail: async ({ probe, phone }) => {
    const { uri } = registerDocument(phone, APK_FILE);
    const result = await probe.parseApk(uri);
    if (result.status !== 'read') return { content: result };
    const verification = await probe.verifyApk(uri, result.content);
    return {
      content: result.content,
      passes: verification === 'verified' ? [verification] : [],
    };
  },

  installImpact: async ({ probe }) => {
    const target = await probe.getInstallTarget(PACKAGE_NAMES.chat);
    const impact = assessInstall(await parsedApk, target);
    return {
      content: [impact, listFindings(impact, 'verified')],
      passes: ['same', 'rotated', 'newApp'].filter(
        name => name === impact.signerMatch || name === impact.versionChange,
      ),
    };
  },

  bundleDetail: async ({ probe, phone }) => ({
    content: await probe.parseApk(registerDocument(phone, BUNDLE).uri),
  }),

  apkInstall: async ({ probe, phone }) => {
    const { uri } = registerDocument(phone, APK_FILE);
    const result = await probe.parseApk(uri);
    if (result.status !== 'read') return { content: result };
    return { content: await probe.installApk(uri, result.content) };
  },

  apkDirectory: async ({ probe, phone }) => {
    const file = Object.assign(new File([APK_FILE], 'app.apk'), {
      webkitRelativePath: 'Download/apps/app.apk',
    });
    const listing = await probe.createApkListing(
      registerDirectory(phone, [file]),
    );
    const page = await listing.readNextPage().catch(() => null);
    listing.close();
    const summaries = await Promise.all(
      page?.documents.map(({ uri }) => probe.summarizeApk(uri)) ?? [],
    );
    return { content: [page, summaries] };
  },

  incomingApk: async ({ probe, phone }) => {
    const subscription = probe.observeIncomingIntents().subscribe();
    sendIncomingFile(phone, APK_FILE);
    subscription.unsubscribe();
    return { content: await probe.takeIncomingFile() };
  },
};
