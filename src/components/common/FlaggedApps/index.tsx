import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlaggedApp } from '../../../domain/watch/flaggedApp';
import { PagedItems } from '../PagedItems';
import { RemovalNotice } from '../RemovalNotice';
import { Section } from '../Section';
import { FlaggedAppCard } from './FlaggedAppCard';

const INITIAL_CARD_COUNT = 4;

/** The flagged apps, each with its reasons. Renders nothing without any. */
export function FlaggedApps({
  apps,
}: {
  apps: readonly FlaggedApp[];
}): ReactElement | null {
  const { t } = useTranslation('watch');
  if (apps.length === 0) return null;
  return (
    <Section label={t('flagged.label')} testID="flagged-apps">
      <PagedItems
        items={apps}
        initialCount={INITIAL_CARD_COUNT}
        renderItem={app => <FlaggedAppCard key={app.packageName} app={app} />}
      />
      <RemovalNotice />
    </Section>
  );
}
