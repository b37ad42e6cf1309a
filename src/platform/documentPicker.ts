import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/types';

// IN_PROGRESS answers a second tap while the picker is opening.
const IGNORED_ERROR_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && IGNORED_ERROR_CODES.includes(error.code))
    return null;
  throw error;
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowMultiple }) {
    // APK bundles and YAML files have no reliable MIME type.
    const documents = await pick({
      mode: 'open',
      type: types.allFiles,
      allowMultiSelection: allowMultiple,
    }).catch(ignoreCancellation);
    return (documents ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size,
    }));
  },
  async pickDirectory() {
    const directory = await pickDirectory({
      requestLongTermAccess: false,
    }).catch(ignoreCancellation);
    return directory?.uri ?? null;
  },
};
