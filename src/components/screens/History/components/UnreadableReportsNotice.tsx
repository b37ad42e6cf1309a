import type { ReactElement } from 'react';
import { useReportsStore } from '../../../../store/reportsStore';
import { UnreadableRecordsNotice } from '../../../common/UnreadableRecordsNotice';

export function UnreadableReportsNotice(): ReactElement {
  const unreadableIds = useReportsStore(state => state.unreadableIds);
  const deleteReport = useReportsStore(state => state.deleteReport);
  return (
    <UnreadableRecordsNotice
      namespace="history"
      recordIds={unreadableIds}
      onDelete={deleteReport}
    />
  );
}
