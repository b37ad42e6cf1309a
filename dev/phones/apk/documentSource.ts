import type { DocumentSource } from '../../../src/probe/apk/ApkSource';
import type { DirectoryEntry } from '../../../src/probe/schemas/apk/files';
import {
  respondWithMissing,
  respondWithValue,
  simulateLatency,
} from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { registerDocument } from '../system/documents';
import { type OpenHandles, requireHandle } from './fileSource';

/** Does what tapping `file` in another app and choosing Sonda does. */
export function sendIncomingFile(phone: SimulatedPhone, file: File): void {
  const { uri, name } = registerDocument(phone, file);
  phone.apk.setState({ incomingFile: { uri, name } });
}

/** A directory's document ID is its path below the root, with a trailing slash. */
function listChildren(
  phone: SimulatedPhone,
  treeUri: string,
  files: File[],
  parentId: string,
): DirectoryEntry[] {
  const entriesByName = new Map<string, DirectoryEntry>();
  for (const file of files) {
    const path = file.webkitRelativePath.replace(/^[^/]*\//, '');
    if (!path.startsWith(parentId)) continue;
    const [name = '', ...descendantNames] = path
      .slice(parentId.length)
      .split('/');
    entriesByName.set(
      name,
      descendantNames.length === 0
        ? {
            ...registerDocument(phone, file),
            documentId: path,
            mimeType: file.type,
          }
        : {
            documentId: `${parentId}${name}/`,
            uri: `${treeUri}/${parentId}${name}`,
            name,
            mimeType: 'vnd.android.document/directory',
            sizeBytes: null,
          },
    );
  }
  return [...entriesByName.values()];
}

export function createDocumentSource(
  phone: SimulatedPhone,
  { directories }: OpenHandles,
): DocumentSource {
  return {
    openDirectory(handle, treeUri, documentId) {
      const files = phone.system.getState().directories.get(treeUri);
      if (files === undefined)
        return respondWithMissing('denied', 'SecurityException');
      directories.set(handle, listChildren(phone, treeUri, files, documentId));
      return respondWithValue(true);
    },
    async readDirectoryEntries(handle, maxCount) {
      await simulateLatency(phone.apk.getState().directoryLatencyMs);
      return respondWithValue(
        requireHandle(directories, handle).splice(0, maxCount),
      );
    },
    takeIncomingFile() {
      const { incomingFile } = phone.apk.getState();
      phone.apk.setState({ incomingFile: null });
      return respondWithValue(incomingFile);
    },
    onIncomingIntent: listener => ({
      remove: phone.apk.subscribe(({ incomingFile }, previousState) => {
        if (
          incomingFile !== null &&
          incomingFile !== previousState.incomingFile
        )
          listener('{}');
      }),
    }),
  };
}
