import type { DocumentPicker } from '../../src/services/types';
import {
  registerDirectory,
  registerDocument,
} from '../phones/system/documents';
import type { SimulatedPhone } from '../phones/simulatedPhone';

function showFileDialog(options: {
  multiple?: boolean;
  webkitdirectory?: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...options,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Picks real files from the computer and gives each a content URI on `phone`. */
export function createBrowserPicker(phone: SimulatedPhone): DocumentPicker {
  return {
    async pickFiles({ allowMultiple }) {
      const files = await showFileDialog({ multiple: allowMultiple });
      return files.map(file => registerDocument(phone, file));
    },
    async pickDirectory() {
      const files = await showFileDialog({ webkitdirectory: true });
      return files.length === 0 ? null : registerDirectory(phone, files);
    },
  };
}
