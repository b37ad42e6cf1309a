import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanRestriction } from '../../../domain/bluetooth/scanRestriction';
import { useSystemActions } from '../../../hooks/useSystemActions';
import {
  BLE_SCAN_PERMISSIONS,
  LOCATION_PERMISSIONS,
} from '../../../services/permissionSets';
import { Notice } from '../Notice';
import { PermissionNotice } from '../PermissionNotice';

const SETTINGS_PAGES = {
  bluetoothOff: 'bluetooth',
  locationOff: 'location',
} as const;

export function RestrictionNotice({
  restriction,
}: {
  restriction: ScanRestriction;
}): ReactElement {
  const { t } = useTranslation(['radios', 'common']);
  const { openSettings } = useSystemActions();
  const message = t(`tags.restrictions.${restriction}`);
  switch (restriction) {
    case 'noLowEnergy':
      return <Notice message={message} />;
    case 'scanDenied':
      return (
        <PermissionNotice
          permissions={BLE_SCAN_PERMISSIONS}
          message={message}
        />
      );
    case 'locationDenied':
    case 'approximateOnly':
      return (
        <PermissionNotice
          permissions={LOCATION_PERMISSIONS}
          message={message}
        />
      );
    case 'bluetoothOff':
    case 'locationOff':
      return (
        <Notice
          title={t(restriction)}
          message={message}
          action={{
            label: t('common:openSettings'),
            onPress: () => openSettings(SETTINGS_PAGES[restriction]),
          }}
        />
      );
  }
}
