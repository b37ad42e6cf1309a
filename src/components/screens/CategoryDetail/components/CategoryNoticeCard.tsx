import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CategoryNotice } from '../../../../categories/CategoryDefinition';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { Notice } from '../../../common/Notice';
import { PermissionNotice } from '../../../common/PermissionNotice';

export function CategoryNoticeCard({
  notice,
}: {
  notice: CategoryNotice;
}): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useSystemActions();
  switch (notice.kind) {
    case 'info':
      return (
        <Notice
          icon={notice.icon}
          title={notice.title}
          message={notice.message}
        />
      );
    case 'permission':
      return (
        <PermissionNotice
          permissions={notice.permissions}
          message={notice.message}
        />
      );
    case 'settings':
      return (
        <Notice
          title={notice.title}
          message={notice.message}
          action={{
            label: t('openSettings'),
            onPress: () => openSettings(notice.page),
          }}
        />
      );
  }
}
