import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getListType,
  type IndicatorFileError,
  type IndicatorList,
  type ParsedIndicators,
} from '../domain/watch/indicators/indicatorList';
import { useServices } from '../services/ServicesContext';
import { writeImportedList } from '../store/indicatorRecords';
import { INDICATORS_QUERY_KEY } from './useIndicators';
import { useSnackbar } from './useSnackbar';

export type ImportProblem =
  | { kind: 'rejected'; error: IndicatorFileError }
  | { kind: 'writeFailed' }
  /** A truncated download is still valid YAML, so the user confirms it. */
  | { kind: 'shorter'; indicators: ParsedIndicators; activeEntryCount: number };

interface IndicatorImport {
  isImporting: boolean;
  problem: ImportProblem | null;
  pickFile(): void;
  saveIndicators(indicators: ParsedIndicators): void;
  dismissProblem(): void;
}

/** Imports a picked file. Only a successful write replaces one of `activeLists`. */
export function useIndicatorImport(
  activeLists: readonly IndicatorList[],
): IndicatorImport {
  const { t } = useTranslation('watch');
  const { picker, probe, storage } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const [problem, setProblem] = useState<ImportProblem | null>(null);

  function saveIndicators(indicators: ParsedIndicators): void {
    const isWritten = writeImportedList(storage, indicators);
    setProblem(isWritten ? null : { kind: 'writeFailed' });
    if (!isWritten) return;
    showSnackbar({
      text: t('list.imported', { count: indicators.entries.length }),
    });
    queryClient.invalidateQueries({ queryKey: INDICATORS_QUERY_KEY });
  }

  async function importPickedFile(): Promise<void> {
    const [pickedFile] = await picker.pickFiles({ allowMultiple: false });
    if (pickedFile === undefined) return;
    const result = await probe.parseIndicatorDocument(pickedFile.uri);
    if ('error' in result) {
      setProblem({ kind: 'rejected', error: result.error });
      return;
    }
    const activeEntryCount =
      activeLists.find(list => getListType(list) === getListType(result))
        ?.entries.length ?? 0;
    if (result.entries.length < activeEntryCount) {
      setProblem({ kind: 'shorter', indicators: result, activeEntryCount });
    } else {
      saveIndicators(result);
    }
  }

  const importMutation = useMutation({
    mutationFn: importPickedFile,
    onError: () =>
      setProblem({ kind: 'rejected', error: { cause: 'unreadable' } }),
  });

  return {
    isImporting: importMutation.isPending,
    problem,
    pickFile: () => importMutation.mutate(),
    saveIndicators,
    dismissProblem: () => setProblem(null),
  };
}
