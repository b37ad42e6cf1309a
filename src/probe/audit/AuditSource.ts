export type AuditSource = object;
