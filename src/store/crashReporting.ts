import { createSettingsStore, type SettingsState } from './settingsStore';
import type { StoreScope } from './storeScope';

/** Keeps the crash reporter in step with the opt-in and sends it uncaught errors. */
export function connectCrashReporter(scope: StoreScope): void {
  const { crashReporter, uncaughtError$ } = scope.services;
  if (crashReporter === null) return;

  const applyOptIn = ({ settings }: SettingsState): void => {
    if (settings.crashReportingOptIn) crashReporter.enable();
    else crashReporter.disable();
  };
  const settingsStore = scope.getStore(createSettingsStore);
  applyOptIn(settingsStore.getState());
  scope.subscriptions.add(settingsStore.subscribe(applyOptIn));
  scope.subscriptions.add(
    uncaughtError$.subscribe(error => crashReporter.record(error)),
  );
}
