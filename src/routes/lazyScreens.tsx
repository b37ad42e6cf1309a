import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';
import type { ScreenLoader } from './screenLoaders';

interface LazyScreen<Name> {
  name: Name;
  component: ComponentType;
}

// React.lazy is not used because Suspense holds its fallback for 300 ms.
function createLazyComponent(
  name: string,
  loadScreen: ScreenLoader,
): ComponentType {
  return function LazyComponent() {
    const { data: Screen } = useQuery({
      queryKey: ['screenComponent', name],
      queryFn: async () => (await loadScreen()).default,
      staleTime: 'static',
      gcTime: Infinity,
      throwOnError: true,
    });
    return Screen && <Screen />;
  };
}

export function createLazyScreens<Name extends string>(
  loaders: Partial<Record<Name, ScreenLoader>>,
): LazyScreen<Name>[] {
  const entries = Object.entries(loaders) as [Name, ScreenLoader][];
  return entries.map(([name, loadScreen]) => ({
    name,
    component: createLazyComponent(name, loadScreen),
  }));
}

/** Confines a render error to the screen that threw it. */
export function renderScreenBoundary({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}
