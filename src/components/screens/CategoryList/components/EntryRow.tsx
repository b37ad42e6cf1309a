import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../common/ListRow';
import type { ListEntry } from '../categoryListModel';

export function EntryRow({ entry }: { entry: ListEntry }): ReactElement {
  const { t } = useTranslation();
  const isLoading = entry.summary === undefined;
  return (
    <View testID={isLoading ? 'loading' : undefined}>
      <ListRow
        icon={entry.icon}
        iconTone="accent"
        title={entry.title}
        description={entry.summary ?? t('loading')}
        onPress={entry.onPress}
        testID={`category-${entry.id}`}
      />
    </View>
  );
}
