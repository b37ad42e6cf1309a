import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteParams } from '../../../routes/navigationHooks';
import { ScreenLayout } from '../../common/ScreenLayout';
import { ActivityChooser } from './components/ActivityChooser';
import { AppChooser } from './components/AppChooser';

export default function CustomRunScreen(): ReactElement {
  const { t } = useTranslation('apk');
  const packageName = useRouteParams<'CustomRun'>()?.packageName;
  return (
    <ScreenLayout
      title={t('run.title')}
      caption={packageName}
      isScrollable={false}
    >
      {packageName === undefined ? (
        <AppChooser />
      ) : (
        <ActivityChooser packageName={packageName} />
      )}
    </ScreenLayout>
  );
}
