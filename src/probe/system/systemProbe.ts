import { z } from 'zod';
import { isKnown } from '../../domain/facts';
import {
  listSettingsIntents,
  type SettingsPage,
} from '../../domain/system/settingsPages';
import type { ProbeContext } from '../ProbeContext';

export interface SystemProbe {
  /** Resolves to whether Android opened a settings page. */
  openSettings(page: SettingsPage, packageName?: string): Promise<boolean>;
}

const intentIndexSchema = z.int().nonnegative();

export function createSystemProbe({ reader }: ProbeContext): SystemProbe {
  return {
    async openSettings(page, packageName) {
      const intentIndex = await reader.runCommand({
        method: 'startSettingsActivity',
        args: [JSON.stringify(listSettingsIntents(page, packageName))],
        schema: intentIndexSchema,
      });
      return isKnown(intentIndex);
    },
  };
}
