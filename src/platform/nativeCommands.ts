import { Share } from 'react-native';
import { type Fact, isKnown } from '../domain/facts';
import type { FactJson } from '../probe/sourceTypes';
import type { SharedFile, SharedText } from '../services/types';
import NativeDeviceProbe from './NativeDeviceProbe';

// An intent must fit the 1 MB binder buffer, and Android copies its text twice.
const MAX_INTENT_TEXT_LENGTH = 50_000;

async function throwOnFailure(response: FactJson): Promise<void> {
  const fact: Fact<true> = JSON.parse(await response);
  if (!isKnown(fact))
    throw new Error(`Native command failed: ${fact.detail ?? fact.missing}`);
}

export function shareFile({
  fileName,
  mimeType,
  text,
}: SharedFile): Promise<void> {
  return throwOnFailure(NativeDeviceProbe.shareFile(fileName, mimeType, text));
}

export async function shareText({ title, text }: SharedText): Promise<void> {
  if (text.length > MAX_INTENT_TEXT_LENGTH) {
    await shareFile({ fileName: 'sonda.txt', mimeType: 'text/plain', text });
  } else {
    await Share.share({ title, message: text });
  }
}

export function clearCachedFiles(): Promise<void> {
  return throwOnFailure(NativeDeviceProbe.clearCachedFiles());
}
