import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../common/FilterBar';
import { FilterChip } from '../../../common/FilterChip';
import { SearchField } from '../../../common/SearchField';
import {
  APP_SCOPES,
  type AppFilter,
  type AppQuery,
  getFilterCount,
  type SearchIndex,
  type SearchResult,
  toggleFilter,
} from '../appsModel';

interface QueryControlsProps {
  query: AppQuery;
  filters: readonly AppFilter[];
  index: SearchIndex;
  result: SearchResult;
  onChange(query: AppQuery): void;
}

export function QueryControls({
  query,
  filters,
  index,
  result,
  onChange,
}: QueryControlsProps): ReactElement {
  const { t } = useTranslation('apps');
  const showsCounts = index.entries.length > 0;
  return (
    <>
      <SearchField
        placeholder={t('searchPlaceholder')}
        value={query.text}
        onChangeText={text => onChange({ ...query, text })}
      />
      <FilterBar>
        {APP_SCOPES.map(scope => (
          <FilterChip
            key={scope}
            label={t(`scope.${scope}`)}
            count={showsCounts ? result.scopeCounts[scope] : undefined}
            isSelected={scope === query.scope}
            onPress={() => onChange({ ...query, scope })}
          />
        ))}
        {filters.map(({ id, label }) => (
          <FilterChip
            key={id}
            role="checkbox"
            label={label}
            count={showsCounts ? getFilterCount(index, result, id) : undefined}
            isSelected={query.filterIds.includes(id)}
            onPress={() => onChange(toggleFilter(query, id))}
          />
        ))}
      </FilterBar>
    </>
  );
}
