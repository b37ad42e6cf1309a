import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIndicators } from '../../../../hooks/useIndicators';
import { Notice } from '../../../common/Notice';

export function NewerListNotice({
  auditTime,
}: {
  auditTime: string;
}): ReactElement | null {
  const { t } = useTranslation('watch');
  const lists = useIndicators().data?.lists ?? [];
  if (!lists.some(list => list.addedAt > auditTime)) return null;
  return <Notice message={t('listIsNewer')} />;
}
