import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyedApp } from '../../../../domain/watch/appSurvey';
import { filterGrants, type Power } from '../../../../domain/watch/powers';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { AppIdentity } from '../../../common/AppIdentity';
import { ListCard } from '../../../common/ListCard';
import { PagedItems } from '../../../common/PagedItems';
import { Section } from '../../../common/Section';
import { StatusBadge } from '../../../common/StatusBadge';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const INITIAL_ROW_COUNT = 20;

interface HolderSectionProps {
  label: string;
  power: Power;
  holders: readonly SurveyedApp[];
}

export function HolderSection({
  label,
  power,
  holders,
}: HolderSectionProps): ReactElement | null {
  const { t } = useTranslation('watch');
  const navigation = useStackNavigation();
  if (holders.length === 0) return null;

  function renderHolder({ app, grants, flag }: SurveyedApp): ReactElement {
    const { packageName } = app;
    return (
      <AppIdentity
        key={packageName}
        packageName={packageName}
        label={app.label}
        onPress={() => navigation.navigate('AppAccess', { packageName })}
      >
        <Typography variant="caption">
          {filterGrants(grants, power)
            .map(grant => t(`grants.${grant}`))
            .join(' · ')}
        </Typography>
        {flag !== null && (
          <WrapRow>
            <StatusBadge
              status={flag.severity}
              label={t(`flagged.severity.${flag.severity}`)}
            />
          </WrapRow>
        )}
      </AppIdentity>
    );
  }

  return (
    <Section label={label}>
      <ListCard>
        <PagedItems
          items={holders}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={renderHolder}
        />
      </ListCard>
    </Section>
  );
}
