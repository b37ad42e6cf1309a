import type { ReactElement } from 'react';
import { getCategory } from '../../../categories';
import type { CategoryContent } from '../../../categories/CategoryDefinition';
import { formatReport } from '../../../categories/report';
import { useCategoryContent } from '../../../hooks/useCategoryContent';
import { useLocalization } from '../../../hooks/useLocalization';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useRouteParams } from '../../../routes/navigationHooks';
import { GlyphButton } from '../../common/GlyphButton';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { CategoryHeroCard } from './components/CategoryHeroCard';
import { CategoryNoticeCard } from './components/CategoryNoticeCard';
import { CategorySectionView } from './components/CategorySectionView';

const SKELETON_HEIGHTS = [120, 250, 200];

export default function CategoryDetailScreen(): ReactElement {
  const category = getCategory(useRouteParams<'CategoryDetail'>().categoryId);
  const localization = useLocalization();
  const { t } = localization;
  const { shareText } = useSystemActions();
  const query = useCategoryContent(category);
  const title = t(category.titleKey);

  function shareCategory({ sections }: CategoryContent): void {
    const options = { includesSensitiveRows: true, createdAt: Date.now() };
    const text = formatReport([{ title, sections }], options, localization);
    shareText({ title, text });
  }

  return (
    <ScreenLayout
      title={title}
      actions={
        query.isSuccess && (
          <GlyphButton
            icon="share-nodes"
            label={t('shareAsText')}
            onPress={() => shareCategory(query.data)}
          />
        )
      }
    >
      {query.isPending && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {query.isError && (
        <MessageCard
          icon="triangle-exclamation"
          tone="warn"
          title={t('device:readFailed')}
          message={query.error.message}
          action={{ label: t('retry'), onPress: () => query.refetch() }}
        />
      )}
      {query.isSuccess && (
        <>
          {query.data.hero !== undefined && (
            <CategoryHeroCard hero={query.data.hero} />
          )}
          {query.data.notices?.map(notice => (
            <CategoryNoticeCard key={notice.message} notice={notice} />
          ))}
          {query.data.sections.map((section, sectionIndex) => (
            <CategorySectionView key={sectionIndex} section={section} />
          ))}
        </>
      )}
    </ScreenLayout>
  );
}
