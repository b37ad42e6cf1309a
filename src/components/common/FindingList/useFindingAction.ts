import { useTranslation } from 'react-i18next';
import type { FindingId } from '../../../domain/watch/findings/finding';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useStackNavigation } from '../../../routes/navigationHooks';
import type { CapsuleButtonProps } from '../CapsuleButton';

const SETTINGS_PAGE_BY_FINDING = {
  screenLock: 'security',
  securityPatch: 'security',
  userCertificates: 'userCertificates',
  proxy: 'wifi',
  vpn: 'vpn',
} as const;

/** The button that leads from a finding to the screen or settings page for it. */
export function useFindingAction(id: FindingId): CapsuleButtonProps {
  const { t } = useTranslation(['watch', 'attestation', 'common']);
  const { openSettings } = useSystemActions();
  const navigation = useStackNavigation();
  switch (id) {
    case 'watchers':
      return {
        label: t('title'),
        onPress: () => navigation.navigate('WhoCanWatch'),
      };
    case 'stalkerware':
      return {
        label: t('openList'),
        onPress: () => navigation.navigate('KnownStalkerware'),
      };
    case 'attestation':
      return {
        label: t('attestation:askAgain'),
        onPress: () => navigation.navigate('Attestation'),
      };
    default:
      return {
        label: t('common:openSettings'),
        onPress: () => openSettings(SETTINGS_PAGE_BY_FINDING[id]),
      };
  }
}
