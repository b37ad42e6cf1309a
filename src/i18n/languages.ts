export const LANGUAGES = ['en', 'es', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

/** Maps a locale tag such as `pt-BR` or `es_419` to a supported language. */
export function resolveLanguage(localeTag: string): Language {
  const [primarySubtag] = localeTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === primarySubtag) ?? 'en';
}
