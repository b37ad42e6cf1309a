import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { OpenOptions, Preview } from './Preview';

/** One state of one screen. Each file in `screens/` exports `SCREENS`. */
export interface ScreenEntry extends OpenOptions {
  name: string;
  /** Saves the data that the screen needs, then restarts the app. */
  prepareSavedData?(preview: Preview): Promise<unknown>;
  /**
   * Goes from the first screen to this one and waits for its content. It runs in
   * every language and at widths that hide the panel, so it uses test ids,
   * `preview.translate` and `window.sondaPreview`.
   */
  navigate(preview: Preview): Promise<unknown>;
}

const SCREENS_DIRECTORY = join(__dirname, '../screens');

export const SCREEN_CATALOG: ScreenEntry[] = readdirSync(
  SCREENS_DIRECTORY,
).flatMap(fileName => require(join(SCREENS_DIRECTORY, fileName)).SCREENS);

export async function openScreen(
  preview: Preview,
  entry: ScreenEntry,
  settings?: OpenOptions['settings'],
) {
  await preview.open({
    phone: entry.phone,
    settings: { ...entry.settings, ...settings },
  });
  await entry.prepareSavedData?.(preview);
  await entry.navigate(preview);
  await preview.waitUntilLoaded();
}
