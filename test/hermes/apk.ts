import { assessInstall } from '../../src/domain/apk/install/installImpact';
import { matchFingerprint } from '../../src/domain/apk/signing/fingerprints';
import {
  buildApk,
  buildBundle,
  DEFAULT_CERTIFICATE,
} from '../support/apk/apkBuilder';
import { buildPkcs7 } from '../support/apk/certificateBuilder';
import { readFromBytes, readFromSpec } from '../support/apk/readTestApk';
import { assertEqual } from './support/assertEqual';

async function checkResources() {
  const { label } = await readFromSpec({
    application: { label: { reference: 0x7f010001 } },
    resources: [
      { values: [null, '地图'], indexFormat: 'sparse', isCompact: true },
    ],
  });
  assertEqual(label, '地图', 'label');
}

async function checkJarSignature() {
  const { signing } = await readFromSpec({
    schemes: [],
    entries: [
      { name: 'META-INF/CERT.SF', content: 1 },
      { name: 'META-INF/CERT.RSA', content: buildPkcs7(DEFAULT_CERTIFICATE) },
    ],
  });
  assertEqual(
    signing.signers[0]?.subject,
    'CN=Trail Maps, O=Example',
    'subject',
  );
  assertEqual(
    signing.signers[0]?.validUntil,
    Date.UTC(2054, 0, 15, 12),
    'validUntil',
  );
  assertEqual(
    matchFingerprint(
      `SHA256: ${DEFAULT_CERTIFICATE.sha256.toUpperCase()}`,
      signing,
    ),
    'signer',
    'fingerprint match',
  );
}

async function checkBundle() {
  const file = await readFromBytes(buildBundle({ isDeflated: true }));
  const { blockers } = assessInstall(file, {
    sdk: 36,
    supportedAbis: ['x86_64'],
    canRequestInstalls: true,
    installedApp: { value: null },
  });
  assertEqual(
    file.apk.signing.signers[0]?.sha256,
    DEFAULT_CERTIFICATE.sha256,
    'v2 signer',
  );
  assertEqual(blockers, ['needsOtherProcessor'], 'blockers');
}

async function checkRefusal() {
  const bytes = buildApk({ manifestEntry: { content: 3 } });
  assertEqual(
    await readFromBytes(bytes).catch(error => error.reason),
    'damagedManifest',
    'refusal reason',
  );
}

export async function runChecks() {
  await checkResources();
  await checkJarSignature();
  await checkBundle();
  await checkRefusal();
}
