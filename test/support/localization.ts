import type {
  AllNamespaces,
  Localization,
} from '../../src/categories/CategoryDefinition';
import { createI18n } from '../../src/i18n/createI18n';
import { getFormatter } from '../../src/i18n/formatter';
import type { Language } from '../../src/i18n/languages';

export function createLocalization(language: Language = 'en'): Localization {
  return {
    t: createI18n(language).getFixedT<AllNamespaces>(null, ['common']),
    formatter: getFormatter(language),
  };
}
