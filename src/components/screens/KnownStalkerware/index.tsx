import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getListType } from '../../../domain/watch/indicators/indicatorList';
import { useIndicatorImport } from '../../../hooks/useIndicatorImport';
import { useIndicators } from '../../../hooks/useIndicators';
import { CapsuleButton } from '../../common/CapsuleButton';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { Notice } from '../../common/Notice';
import { ScreenLayout } from '../../common/ScreenLayout';
import { ImportProblemNotice } from './components/ImportProblemNotice';
import { ListSection } from './components/ListSection';
import { MatchResult } from './components/MatchResult';
import { SourceSection } from './components/SourceSection';

const SKELETON_HEIGHTS = [112, 208];

export default function KnownStalkerwareScreen(): ReactElement {
  const { t } = useTranslation('watch');
  const indicators = useIndicators().data;
  const lists = indicators?.lists ?? [];
  const { isImporting, problem, pickFile, saveIndicators, dismissProblem } =
    useIndicatorImport(lists);
  return (
    <ScreenLayout title={t('findings.stalkerware.title')}>
      {indicators === undefined && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {indicators?.index.stalkerwareList === null && (
        <MessageCard
          icon="user-secret"
          tone="unknown"
          title={t('list.missingTitle')}
          message={t('list.missingMessage')}
        />
      )}
      {lists.length > 0 && (
        <MatchResult list={indicators?.index.stalkerwareList ?? null} />
      )}
      {indicators?.isBundledListInvalid && (
        <Notice message={t('list.invalidBundle')} />
      )}
      {problem !== null && (
        <ImportProblemNotice
          problem={problem}
          onReplace={saveIndicators}
          onDismiss={dismissProblem}
        />
      )}
      <CapsuleButton
        icon="file-import"
        label={t('list.import')}
        disabled={indicators === undefined}
        isBusy={isImporting}
        onPress={pickFile}
      />
      {lists.map(list => (
        <ListSection key={getListType(list)} list={list} />
      ))}
      <SourceSection />
    </ScreenLayout>
  );
}
