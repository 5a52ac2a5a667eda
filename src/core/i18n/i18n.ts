// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../../platform';

declare global {
  namespace Wardiya {
    /** English translations by namespace. Each module adds its own. */
    interface Translations {}
  }
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Wardiya.Translations;
  }
}

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The keys that the Arabic translation of `English` must have, all plural forms included. */
export type ArabicTranslations<English> = {
  [Key in keyof English as Key extends `${infer Base}_${PluralForm}`
    ? `${Base}_${PluralForm}`
    : Key]: English[Key] extends string
    ? string
    : ArabicTranslations<English[Key]>;
};

export type Translations = Record<Language, object>;

/** Keeps Latin text such as `AC-102` in one piece inside an Arabic sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function createI18n(namespaces: Record<string, Translations>): I18n {
  const getResources = (language: Language): Record<string, object> =>
    Object.fromEntries(
      Object.entries(namespaces).map(([name, translations]) => [
        name,
        translations[language],
      ]),
    );
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    ns: Object.keys(namespaces),
    defaultNS: 'common',
    initAsync: false,
    resources: { en: getResources('en'), ar: getResources('ar') },
    interpolation: {
      escape: text =>
        i18n.language === 'ar' && /[A-Za-z]/.test(text)
          ? isolateText(text)
          : text,
    },
  });
  return i18n;
}
