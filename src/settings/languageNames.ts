import type { Language } from '@/i18n/languages';

/** Each in its own language, so that a user can find it whatever the current one is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  nl: 'Nederlands',
};
