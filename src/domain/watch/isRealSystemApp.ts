import type { ListedApp } from '../apps/installedApp';

/** Excludes an app that has the system flag but lives among the user apps. */
export function isRealSystemApp({ isSystem, isHidden }: ListedApp): boolean {
  return isSystem === true && isHidden !== true;
}
