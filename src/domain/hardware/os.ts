export interface OsSummary {
  manufacturer: string | null;
  model: string | null;
  release: string | null;
  uptimeMs: number | null;
}
