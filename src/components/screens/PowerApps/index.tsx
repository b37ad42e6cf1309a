import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SettingsPage } from '../../../domain/system/settingsPages';
import { findPowerHolders } from '../../../domain/watch/powerHolders';
import type { Power } from '../../../domain/watch/powers';
import { useAppSurvey } from '../../../hooks/useAppSurvey';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useRouteParams } from '../../../routes/navigationHooks';
import { CapsuleButton } from '../../common/CapsuleButton';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { ScreenLayout } from '../../common/ScreenLayout';
import { Typography } from '../../common/Typography';
import { HolderList } from './components/HolderList';

const SKELETON_HEIGHTS = [176, 96];

// Android has no public page that lists the holders of one runtime permission.
const SETTINGS_PAGE_BY_POWER: Record<Power, SettingsPage> = {
  screen: 'accessibility',
  notifications: 'notificationAccess',
  typing: 'keyboards',
  messages: 'appDetails',
  location: 'location',
  microphone: 'appDetails',
  camera: 'appDetails',
  files: 'allFilesAccess',
  install: 'unknownSources',
  usage: 'usageAccess',
};

export default function PowerAppsScreen(): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { power } = useRouteParams<'PowerApps'>();
  const { openSettings } = useSystemActions();
  const { survey, isRefreshing } = useAppSurvey();
  return (
    <ScreenLayout
      title={t(`powers.${power}.title`)}
      caption={t(isRefreshing ? 'reading' : 'powersLabel')}
      footer={
        <CapsuleButton
          icon="gear"
          label={t('common:openSettings')}
          onPress={() => openSettings(SETTINGS_PAGE_BY_POWER[power])}
        />
      }
    >
      <Typography color="secondaryText">
        {t(`powers.${power}.explanation`)}
      </Typography>
      {survey === null ? (
        <LoadingBlocks heights={SKELETON_HEIGHTS} />
      ) : (
        <HolderList power={power} holders={findPowerHolders(survey, power)} />
      )}
    </ScreenLayout>
  );
}
