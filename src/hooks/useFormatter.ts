import { type Formatter, getFormatter } from '../i18n/formatter';
import { useSetting } from '../store/settingsStore';

export function useFormatter(): Formatter {
  return getFormatter(useSetting('language'));
}
