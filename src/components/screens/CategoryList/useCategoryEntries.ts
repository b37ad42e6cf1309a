import { CATEGORIES } from '../../../categories';
import { sanitizeRowText } from '../../../categories/formatValue';
import { useAllCategoryContents } from '../../../hooks/useCategoryContent';
import { useLocalization } from '../../../hooks/useLocalization';
import { useStackNavigation } from '../../../routes/navigationHooks';
import type { ListEntry } from './categoryListModel';

export function useCategoryEntries(): ListEntry[] {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const queries = useAllCategoryContents();
  return CATEGORIES.map(({ id, icon, titleKey }, categoryIndex) => {
    const query = queries[categoryIndex];
    const summary = query?.data?.summary || t('notAvailable');
    return {
      id,
      icon,
      title: t(titleKey),
      summary: query?.isPending ? undefined : sanitizeRowText(summary),
      sections: query?.data?.sections,
      onPress: () => navigation.navigate('CategoryDetail', { categoryId: id }),
    };
  });
}
