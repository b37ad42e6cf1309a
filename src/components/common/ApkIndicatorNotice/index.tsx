import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMatchSeverity,
  matchIndicators,
} from '../../../domain/watch/indicators/matchIndicators';
import { useIndicators } from '../../../hooks/useIndicators';
import { formatMatch } from '../../../i18n/watchText';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { LoadingBlocks } from '../LoadingBlocks';
import { Notice } from '../Notice';
import { ICON_BY_STATUS } from '../StatusBadge';

const SKELETON_HEIGHTS = [88];

interface ApkIndicatorNoticeProps {
  packageName: string;
  certificateSha1s: readonly string[];
}

/** Says whether an APK file matches the stalkerware list. */
export function ApkIndicatorNotice({
  packageName,
  certificateSha1s,
}: ApkIndicatorNoticeProps): ReactElement {
  const { t } = useTranslation('watch');
  const navigation = useStackNavigation();
  const index = useIndicators().data?.index;
  if (index === undefined) return <LoadingBlocks heights={SKELETON_HEIGHTS} />;

  const match = matchIndicators(index, packageName, certificateSha1s);
  if (match !== null) {
    const severity = getMatchSeverity(match);
    return (
      <Notice
        icon={ICON_BY_STATUS[severity]}
        tone={severity}
        title={t('apk.title')}
        message={formatMatch(t, match)}
      />
    );
  }

  const resultKey =
    certificateSha1s.length === 0 ? 'apk.noSigner' : 'apk.noMatch';
  return (
    <ListCard>
      <ListRow
        icon="user-secret"
        title={t('apk.title')}
        description={t(
          index.stalkerwareList === null ? 'apk.noList' : resultKey,
        )}
        testID="open-stalkerware"
        onPress={() => navigation.navigate('KnownStalkerware')}
      />
    </ListCard>
  );
}
