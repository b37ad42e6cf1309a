import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntrySection } from './components/EntrySection';
import { SearchableList } from './components/SearchableList';
import { useCategoryEntries } from './useCategoryEntries';

export default function CategoryListScreen(): ReactElement {
  const { t } = useTranslation('device');
  const categoryEntries = useCategoryEntries();
  return (
    <SearchableList entries={categoryEntries}>
      <EntrySection label={t('groups.categories')} entries={categoryEntries} />
    </SearchableList>
  );
}
