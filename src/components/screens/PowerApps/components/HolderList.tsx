import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import type { PowerHolders } from '../../../../domain/watch/powerHolders';
import type { Power } from '../../../../domain/watch/powers';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { MessageCard } from '../../../common/MessageCard';
import { Notice } from '../../../common/Notice';
import { ICON_BY_POWER } from '../../../common/PowerBadges';
import { RemovalNotice } from '../../../common/RemovalNotice';
import { Section } from '../../../common/Section';
import { HolderSection } from './HolderSection';

interface HolderListProps {
  power: Power;
  holders: PowerHolders;
}

export function HolderList({ power, holders }: HolderListProps): ReactElement {
  const { t } = useTranslation('watch');
  const { userApps, systemApps, unlistedPackages, isComplete } = holders;
  const listedApps = [...userApps, ...systemApps];
  if (isComplete && listedApps.length === 0) {
    return (
      <MessageCard
        icon={ICON_BY_POWER[power]}
        tone="unknown"
        title={t('holders.emptyTitle')}
        message={t('holders.emptyMessage')}
      />
    );
  }
  return (
    <>
      {!isComplete && <Notice message={t('unread.partial')} />}
      {listedApps.some(({ flag }) => flag !== null) && <RemovalNotice />}
      {unlistedPackages.length > 0 && (
        <Section label={t('holders.unlisted')}>
          <ListCard>
            {unlistedPackages.map(packageName => (
              <ListRow
                key={packageName}
                icon="question"
                title={sanitizeText(packageName)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <HolderSection
        label={t('holders.userApps')}
        power={power}
        holders={userApps}
      />
      <HolderSection
        label={t('holders.systemApps')}
        power={power}
        holders={systemApps}
      />
    </>
  );
}
