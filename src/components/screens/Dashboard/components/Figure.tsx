import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../../common/Typography';

/** A card's main figure, or "Not available" if `text` is `null`. */
export function Figure({ text }: { text: string | null }): ReactElement {
  const { t } = useTranslation();
  return text === null ? (
    <Typography variant="bodyStrong" color="secondaryText">
      {t('notAvailable')}
    </Typography>
  ) : (
    <Typography variant="figure">{text}</Typography>
  );
}
