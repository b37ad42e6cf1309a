import type { PickedDocument } from '../../../src/services/types';
import type { SimulatedPhone } from '../simulatedPhone';

/** Makes `file` readable on `phone` under a new content URI. */
export function registerDocument(
  phone: SimulatedPhone,
  file: File,
): PickedDocument {
  const { documents } = phone.system.getState();
  const uri = `content://preview/document/${documents.size}`;
  documents.set(uri, file);
  return { uri, name: file.name, sizeBytes: file.size };
}

/** Registers `files`, located by `webkitRelativePath`, and returns the tree URI. */
export function registerDirectory(
  phone: SimulatedPhone,
  files: File[],
): string {
  const { directories } = phone.system.getState();
  const treeUri = `content://preview/tree/${directories.size}`;
  directories.set(treeUri, files);
  return treeUri;
}
