import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { useAuditStore } from '../../../store/auditStore';
import { AuditResults } from '../../common/AuditResults';
import { CapsuleButton } from '../../common/CapsuleButton';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { Notice } from '../../common/Notice';
import { ScoreCard } from '../../common/ScoreCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { AuditActions } from './components/AuditActions';
import { CheckOverview } from './components/CheckOverview';
import { NewerListNotice } from './components/NewerListNotice';
import { RecentChanges } from './components/RecentChanges';
import { SecurityTools } from './components/SecurityTools';

const SKELETON_HEIGHTS = [144, 288];

export default function SecurityScreen(): ReactElement {
  const { t } = useTranslation(['audit', 'history', 'common']);
  const navigation = useStackNavigation();
  const {
    summary,
    details,
    inventory,
    isRunning,
    errorText,
    hasWriteFailed,
    isDamaged,
    loadDetails,
    runAudit,
  } = useAuditStore(state => state);
  useLayoutEffect(loadDetails, [loadDetails]);
  const audit = summary && details && { summary, details, inventory };

  return (
    <ScreenLayout
      title={t('title')}
      actions={
        <CapsuleButton
          variant="outlined"
          icon="clock-rotate-left"
          label={t('history:title')}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      <ScoreCard summary={summary} testID="audit-score" />
      <AuditActions audit={audit} isRunning={isRunning} onRun={runAudit} />
      {errorText !== null && (
        <Notice
          icon="circle-xmark"
          tone="fail"
          title={t('runFailed')}
          message={sanitizeText(errorText)}
          action={{ label: t('common:retry'), onPress: runAudit }}
        />
      )}
      {hasWriteFailed && (
        <Notice
          icon="triangle-exclamation"
          tone="warn"
          message={t('writeFailed')}
        />
      )}
      {isDamaged && (
        <Notice
          icon="triangle-exclamation"
          tone="warn"
          message={t('damaged')}
        />
      )}
      {isRunning && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {(isRunning || audit === null) && <SecurityTools />}
      {!isRunning && audit === null && <CheckOverview />}
      {!isRunning && audit !== null && (
        <>
          <NewerListNotice auditTime={audit.summary.createdAt} />
          <AuditResults
            details={audit.details}
            changes={<RecentChanges />}
            tools={<SecurityTools />}
          />
        </>
      )}
    </ScreenLayout>
  );
}
