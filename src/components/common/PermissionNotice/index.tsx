import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissionRequest } from '../../../hooks/usePermissionRequest';
import type { RuntimePermission } from '../../../services/types';
import { Notice } from '../Notice';

interface PermissionNoticeProps {
  permissions: readonly RuntimePermission[];
  /** What the permission reveals, and why Android requires it. */
  message: string;
}

export function PermissionNotice({
  permissions,
  message,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { isBlocked, requestPermission } = usePermissionRequest(permissions);
  return (
    <Notice
      icon="key"
      tone="accent"
      message={isBlocked ? `${message} ${t('permissionBlocked')}` : message}
      action={{
        label: t(isBlocked ? 'openAppSettings' : 'grantPermission'),
        onPress: requestPermission,
      }}
    />
  );
}
