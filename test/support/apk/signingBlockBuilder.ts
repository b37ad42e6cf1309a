import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  concatBytes,
  encodeUint32,
  encodeUint64,
  type FilePart,
  getTotalSize,
} from './bytes';
import type { TestCertificate } from './certificateBuilder';

const PAIR_ID_BY_SCHEME = {
  v2: 0x7109871a,
  v3: 0xf05368c0,
  'v3.1': 0x1b93ad61,
};

export interface SchemeSpec {
  scheme: keyof typeof PAIR_ID_BY_SCHEME;
  signers: TestCertificate[];
  lineage?: TestCertificate[];
  minSdk?: number;
}

function encodeField(...content: FilePart[]) {
  return concatBytes([encodeUint32(getTotalSize(content)), ...content]);
}

function encodeAttributes(lineage: TestCertificate[] | undefined) {
  if (lineage === undefined) return encodeField();
  const nodes = lineage.map(({ bytes }) =>
    encodeField(
      encodeField(encodeField(bytes), 4),
      encodeUint32(0x17, 0x0103),
      encodeField(),
    ),
  );
  return encodeField(encodeField(encodeUint32(0x3ba06f8c, 1), ...nodes));
}

function encodePair({ scheme, signers, lineage, minSdk = 28 }: SchemeSpec) {
  const sdkRange = scheme === 'v2' ? 0 : encodeUint32(minSdk, 0x7fffffff);
  const encodedSigners = signers.map(({ bytes }) => {
    const certificates = encodeField(encodeField(bytes));
    const signedData = encodeField(
      encodeField(),
      certificates,
      sdkRange,
      encodeAttributes(lineage),
    );
    return encodeField(signedData, sdkRange, encodeField(), encodeField());
  });
  const value = encodeField(...encodedSigners);
  return concatBytes([
    encodeUint64(4 + value.length),
    encodeUint32(PAIR_ID_BY_SCHEME[scheme]),
    value,
  ]);
}

/** Builds an APK Signing Block that names its signers and holds no signature. */
export function buildSigningBlock(schemes: SchemeSpec[]) {
  const pairs = schemes.map(encodePair);
  const size = encodeUint64(getTotalSize(pairs) + 24);
  return concatBytes([
    size,
    ...pairs,
    size,
    utf8fromString('APK Sig Block 42'),
  ]);
}
