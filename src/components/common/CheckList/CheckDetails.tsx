import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SecurityCheck } from '../../../domain/audit/securityCheck';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { ReportedApps } from '../ReportedApps';
import { getAdviceKey, SETTINGS_PAGE_BY_CHECK } from './checkListModel';
import { VerdictDetails } from './VerdictDetails';

export function CheckDetails({
  check,
}: {
  check: SecurityCheck;
}): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const { openSettings } = useSystemActions();
  const settingsPage = SETTINGS_PAGE_BY_CHECK[check.id];
  return (
    <VerdictDetails
      explanation={t(`checks.${check.id}.explanation`)}
      advice={t(getAdviceKey(check))}
      action={
        settingsPage && {
          label: t('common:openSettings'),
          onPress: () => openSettings(settingsPage),
        }
      }
      evidence={check.evidence}
    >
      <ReportedApps apps={check.apps} />
    </VerdictDetails>
  );
}
