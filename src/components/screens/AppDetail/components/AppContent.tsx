import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getValueOrNull } from '../../../../domain/facts';
import { useAppAccess } from '../../../../hooks/useAppAccess';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { useUsageAccess } from '../../../../hooks/useUsageAccess';
import type { FoundApp } from '../../../../probe/apps/appLookup';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { FlaggedApps } from '../../../common/FlaggedApps';
import { Notice } from '../../../common/Notice';
import { PermissionGroups } from '../../../common/PermissionGroups';
import { WrapRow } from '../../../common/WrapRow';
import { formatAccessLines } from '../accessReport';
import { createDetailSections } from '../appDetailModel';
import { createAppReport } from '../appReport';
import { AppHero } from './AppHero';
import { CustomRunRow } from './CustomRunRow';
import { PowersRow } from './PowersRow';
import { RowSection } from './RowSection';
import { TraitSection } from './TraitSection';

const RUNTIME_PERMISSIONS_SDK_LEVEL = 23;

export function AppContent({ foundApp }: { foundApp: FoundApp }): ReactElement {
  const { t } = useTranslation('apps');
  const { t: translateCommon } = useTranslation('common');
  const { t: translatePermissions } = useTranslation('permissions');
  const { t: translateWatch } = useTranslation('watch');
  const { openSettings, shareText } = useSystemActions();
  const hasUsageAccess = useUsageAccess();
  const context = { ...useFormatter(), t, translateCommon };
  const sections = createDetailSections(foundApp, context);
  const { app } = foundApp;
  const access = useAppAccess(app.packageName).data;
  const surveyedApp = access?.status === 'found' ? access.surveyedApp : null;
  const hasLegacyGrants =
    app.targetSdk !== null && app.targetSdk < RUNTIME_PERMISSIONS_SDK_LEVEL;

  function shareReport(): void {
    const accessLines = formatAccessLines(surveyedApp, translateWatch);
    shareText(
      createAppReport(foundApp, context, translatePermissions, accessLines),
    );
  }

  return (
    <>
      <AppHero app={app} />
      {surveyedApp?.flag && <FlaggedApps apps={[surveyedApp.flag]} />}
      <WrapRow>
        <CapsuleButton
          icon="gear"
          label={t('detail.openSettings')}
          style={styles.action}
          onPress={() => openSettings('appDetails', app.packageName)}
        />
        <CapsuleButton
          variant="outlined"
          icon="share-nodes"
          label={t('detail.share')}
          style={styles.action}
          onPress={shareReport}
        />
      </WrapRow>
      {surveyedApp?.flag === null && <PowersRow surveyedApp={surveyedApp} />}
      <TraitSection app={app} />
      <RowSection section={sections.installation} />
      <RowSection section={sections.storage}>
        {app.storage === null && hasUsageAccess === false && (
          <CapsuleButton
            variant="text"
            label={t('notice.allowUsageAccess')}
            onPress={() => openSettings('usageAccess')}
          />
        )}
      </RowSection>
      <PermissionGroups permissions={getValueOrNull(app.permissions)} />
      {hasLegacyGrants && <Notice message={t('note.legacyGrants')} />}
      <RowSection section={sections.package} />
      <RowSection section={sections.components}>
        <CustomRunRow packageName={app.packageName} />
      </RowSection>
      <RowSection section={sections.signing} />
      <RowSection section={sections.flags} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
