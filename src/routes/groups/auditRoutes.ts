import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type AuditStackParams = {
  History: undefined;
  Report: { reportId: string };
  Comparison: { olderId: string; newerId: string };
};

export const auditStackScreens: ScreenLoaders<AuditStackParams> = {
  History: () => import('../../components/screens/History'),
  Report: () => import('../../components/screens/Report'),
  Comparison: () => import('../../components/screens/Comparison'),
};

export const auditTabScreens: TabLoaders = {
  Security: () => import('../../components/screens/Security'),
};
