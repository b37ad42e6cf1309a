import type { ComponentType } from 'react';

export type TabName = 'Dashboard' | 'Device' | 'Apps' | 'Security' | 'Settings';

/**
 * Imports a screen when it is first opened, which keeps its code out of
 * start-up. The screen reads its parameters with `useRouteParams`.
 */
export type ScreenLoader = () => Promise<{ default: ComponentType }>;

export type ScreenLoaders<Params> = Record<keyof Params, ScreenLoader>;

export type TabLoaders = Partial<Record<TabName, ScreenLoader>>;
