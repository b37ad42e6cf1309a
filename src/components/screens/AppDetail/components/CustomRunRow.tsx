import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { ListRow } from '../../../common/ListRow';

export function CustomRunRow({
  packageName,
}: {
  packageName: string;
}): ReactElement {
  const { t } = useTranslation('apk');
  const navigation = useStackNavigation();
  return (
    <ListRow
      icon="play"
      title={t('run.title')}
      description={t('run.description')}
      testID="app-custom-run"
      onPress={() => navigation.navigate('CustomRun', { packageName })}
    />
  );
}
