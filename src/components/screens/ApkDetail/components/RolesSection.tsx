import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ApkComponent,
  SPECIAL_ROLES,
} from '../../../../domain/apk/manifest/components';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';

export function RolesSection({
  components,
}: {
  components: ApkComponent[];
}): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const isAnyRoleUnread = components.some(({ role }) => role === 'unread');
  const undeclaredText = isAnyRoleUnread ? null : t('common:no');
  return (
    <Section label={t('roles.title')}>
      <ListCard testID="apk-roles">
        {SPECIAL_ROLES.map(role => {
          const isDeclared = components.some(
            component => component.role === role,
          );
          return (
            <ValueRow
              key={role}
              label={t(`roles.${role}`)}
              value={isDeclared ? t('common:yes') : undeclaredText}
              valueColor={isDeclared ? 'warn' : 'text'}
              note={isDeclared ? t(`roles.risk.${role}`) : undefined}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
