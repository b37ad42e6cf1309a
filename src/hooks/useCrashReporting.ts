import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useSetting } from '../store/settingsStore';

/** Applies the opt-in to the crash reporter and sends it uncaught errors. */
export function useCrashReporting(): void {
  const { crashReporter, uncaughtError$ } = useServices();
  const isOptedIn = useSetting('crashReportingOptIn');

  useEffect(() => {
    if (crashReporter === null || !isOptedIn) return;
    crashReporter.enable();
    const subscription = uncaughtError$.subscribe(error =>
      crashReporter.record(error),
    );
    return () => {
      subscription.unsubscribe();
      crashReporter.disable();
    };
  }, [crashReporter, uncaughtError$, isOptedIn]);
}
