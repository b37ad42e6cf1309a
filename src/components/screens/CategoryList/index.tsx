import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radiosCategories } from '../../../categories/radios';
import type { ListEntry } from './categoryListModel';
import { EntrySection } from './components/EntrySection';
import { CategorySearchLayout } from './components/CategorySearchLayout';
import { useCategoryEntries } from './useCategoryEntries';
import { useToolEntries } from './useToolEntries';

function isRadioEntry(entry: ListEntry): boolean {
  return radiosCategories.some(({ id }) => id === entry.id);
}

export default function CategoryListScreen(): ReactElement {
  const { t } = useTranslation('device');
  const categoryEntries = useCategoryEntries();
  const toolEntries = useToolEntries();
  return (
    <CategorySearchLayout entries={[...categoryEntries, ...toolEntries]}>
      <EntrySection
        label={t('groups.phone')}
        entries={categoryEntries.filter(entry => !isRadioEntry(entry))}
      />
      <EntrySection
        label={t('groups.connections')}
        entries={categoryEntries.filter(isRadioEntry)}
      />
      <EntrySection label={t('groups.tools')} entries={toolEntries} />
    </CategorySearchLayout>
  );
}
