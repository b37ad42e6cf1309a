import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppSurvey } from '../../../../domain/watch/appSurvey';
import { findPowerHolders } from '../../../../domain/watch/powerHolders';
import { POWERS } from '../../../../domain/watch/powers';
import { spacing } from '../../../../theme';
import { Section } from '../../../common/Section';
import { WrapRow } from '../../../common/WrapRow';
import { PowerTile } from './PowerTile';

export const PowerTiles = memo(function PowerTiles({
  survey,
}: {
  survey: AppSurvey;
}): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <Section label={t('powersLabel')}>
      <WrapRow style={styles.grid}>
        {POWERS.map(power => (
          <PowerTile
            key={power}
            power={power}
            holders={findPowerHolders(survey, power)}
          />
        ))}
      </WrapRow>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: spacing.md },
});
