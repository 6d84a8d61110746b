import * as en from './locales/en';
import * as fr from './locales/fr';
import * as nl from './locales/nl';

export const resources = { en: { ...en }, fr: { ...fr }, nl: { ...nl } };
