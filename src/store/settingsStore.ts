import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { LANGUAGES, resolveLanguage } from '../i18n/languages';
import { ACCENT_NAMES } from '../theme/palette';
import { readRecord, type RecordFormat, writeRecord } from './records';
import { createStoreHook, type StoreScope } from './storeScope';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const REFRESH_INTERVALS_SEC = [1, 2, 5] as const;
export const DASHBOARD_CARD_IDS = [
  'security',
  'cpu',
  'ram',
  'storage',
  'battery',
  'sensors',
  'apps',
] as const;

export type DashboardCardId = (typeof DASHBOARD_CARD_IDS)[number];

const settingsSchema = z.object({
  themeMode: z.enum(THEME_MODES),
  accent: z.enum(ACCENT_NAMES),
  language: z.enum(LANGUAGES),
  refreshSec: z.literal(REFRESH_INTERVALS_SEC),
  /** The visible cards, in display order. */
  dashboardCards: z.array(z.enum(DASHBOARD_CARD_IDS)),
  crashReportingOptIn: z.boolean(),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const SETTINGS_KEY = 'settings';
const SETTINGS_FORMAT: RecordFormat<Settings> = {
  version: 1,
  schema: settingsSchema,
};

export interface SettingsState {
  settings: Settings;
  /** Applies `changes` at once and returns whether they were also saved. */
  updateSettings(changes: Partial<Settings>): boolean;
}

export function createDefaultSettings(systemLocale: string): Settings {
  return {
    themeMode: 'system',
    accent: 'emerald',
    language: resolveLanguage(systemLocale),
    refreshSec: 1,
    dashboardCards: [...DASHBOARD_CARD_IDS],
    crashReportingOptIn: false,
    onboardingDone: false,
  };
}

export function createSettingsStore({
  services,
}: StoreScope): StoreApi<SettingsState> {
  const { storage } = services;
  return createStore((setState, getState) => ({
    settings:
      readRecord(storage, SETTINGS_KEY, SETTINGS_FORMAT) ??
      createDefaultSettings(services.getSystemLocale()),
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      setState({ settings });
      return writeRecord(storage, SETTINGS_KEY, SETTINGS_FORMAT, settings);
    },
  }));
}

export const useSettingsStore = createStoreHook(createSettingsStore);

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useSettingsStore(state => state.settings[key]);
}
