import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type AuditStackParams = Record<never, never>;

export const auditStackScreens: ScreenLoaders<AuditStackParams> = {};

export const auditTabScreens: TabLoaders = {};
