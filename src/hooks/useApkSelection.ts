import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApkDocument, ApkListing } from '../probe/apk/ApkListing';
import { useServices } from '../services/ServicesContext';
import { useSnackbar } from './useSnackbar';

type PickedContent =
  { documents: ApkDocument[] } | { listing: ApkListing; treeUri: string };

/** Each pick has a new `id`. */
type ApkSelection = PickedContent & { id: number };

interface ApkSelectionState {
  selection: ApkSelection | null;
  pickFiles(): void;
  pickDirectory(): void;
  listDirectory(treeUri: string): void;
}

export function useApkSelection(
  onSingleFile: (document: ApkDocument) => void,
): ApkSelectionState {
  const { t } = useTranslation('apk');
  const { picker, probe } = useServices();
  const showSnackbar = useSnackbar();
  const [selection, setSelection] = useState<ApkSelection | null>(null);
  const showPickFailure = () =>
    showSnackbar({ text: t('explorer.pickFailed') });

  function selectContent(content: PickedContent): void {
    setSelection(previous => ({ ...content, id: (previous?.id ?? 0) + 1 }));
  }

  async function pickFiles(): Promise<void> {
    const documents = await picker.pickFiles({ allowMultiple: true });
    const [firstDocument] = documents;
    if (firstDocument === undefined) return;
    selectContent({ documents });
    if (documents.length === 1) onSingleFile(firstDocument);
  }

  async function listDirectory(treeUri: string | null): Promise<void> {
    if (treeUri === null) return;
    selectContent({ treeUri, listing: await probe.createApkListing(treeUri) });
  }

  return {
    selection,
    pickFiles: () => pickFiles().catch(showPickFailure),
    pickDirectory: () =>
      picker.pickDirectory().then(listDirectory).catch(showPickFailure),
    listDirectory,
  };
}
