import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '../../../common/PermissionNotice';

export function VendorPermissionNotice(): ReactElement {
  const { t } = useTranslation('apps');
  return (
    <PermissionNotice
      permissions={['com.android.permission.GET_INSTALLED_APPS']}
      message={t('notice.vendorPermission')}
    />
  );
}
