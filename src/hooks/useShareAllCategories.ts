import { useMutation } from '@tanstack/react-query';
import { CATEGORIES } from '../categories';
import type { CategoryDefinition } from '../categories/CategoryDefinition';
import { formatReport, type ReportCategory } from '../categories/report';
import { useServices } from '../services/ServicesContext';
import { useLocalization } from './useLocalization';
import { useSnackbar } from './useSnackbar';
import { useSystemActions } from './useSystemActions';

interface ShareAllCategories {
  isPreparing: boolean;
  shareAllCategories(includesSensitiveRows: boolean): void;
}

/** Reads every category again, so that the report's figures match its date. */
export function useShareAllCategories(): ShareAllCategories {
  const { probe, storage } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const { shareText } = useSystemActions();
  const showSnackbar = useSnackbar();

  async function readCategory(
    category: CategoryDefinition,
  ): Promise<ReportCategory> {
    const data = await category.readData(probe, storage);
    const { sections } = category.describeData(data, localization);
    return { title: t(category.titleKey), sections };
  }

  const { isPending, mutate } = useMutation({
    mutationFn: async (includesSensitiveRows: boolean) =>
      formatReport(
        await Promise.all(CATEGORIES.map(readCategory)),
        { includesSensitiveRows, createdAt: Date.now() },
        localization,
      ),
    onSuccess(text) {
      shareText({ title: t('device:report.title'), text });
    },
    onError: () => showSnackbar({ text: t('shareFailed') }),
  });
  return { isPreparing: isPending, shareAllCategories: mutate };
}
