import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  AllNamespaces,
  Localization,
} from '../categories/CategoryDefinition';
import { useFormatter } from './useFormatter';

const NAMESPACES: AllNamespaces = ['common'];

/** Returns what a pure screen model needs to produce text. */
export function useLocalization(): Localization {
  const { t } = useTranslation(NAMESPACES);
  const formatter = useFormatter();
  return useMemo(() => ({ t, formatter }), [t, formatter]);
}
