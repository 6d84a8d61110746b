export const LANGUAGES = ['en', 'fr', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
