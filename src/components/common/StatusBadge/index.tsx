import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';

type BadgeStatus = Exclude<Tone, 'accent'>;

export const ICON_BY_STATUS: Record<BadgeStatus, IconName> = {
  pass: 'check',
  warn: 'triangle-exclamation',
  fail: 'circle-xmark',
  unknown: 'question',
};

interface StatusBadgeProps {
  status: BadgeStatus;
  /** Replaces the default word: Pass, Warn, Fail or Unknown. */
  label?: string;
}

export function StatusBadge({ status, label }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={status}
      icon={ICON_BY_STATUS[status]}
      label={label ?? t(`status.${status}`)}
    />
  );
}
