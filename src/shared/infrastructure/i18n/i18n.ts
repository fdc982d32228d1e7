// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

export type Language = 'en' | 'zh';

declare global {
  /** Namespace name to its English texts. Each `locales/index.ts` adds its own entry. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface TranslationResources {}
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: TranslationResources;
  }
}

/** The keys of `English` without the `_one` plural forms, which Chinese lacks. */
export type ChineseTexts<English> = {
  [Key in keyof English as Key extends `${string}_one`
    ? never
    : Key]: English[Key] extends string ? string : ChineseTexts<English[Key]>;
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Registers `texts` under `namespace` and returns a hook that gives its `t` function. */
export function createTranslationHook<
  Namespace extends keyof TranslationResources,
>(
  namespace: Namespace,
  texts: {
    en: TranslationResources[Namespace];
    zh: ChineseTexts<TranslationResources[Namespace]>;
  },
) {
  i18n.addResourceBundle('en', namespace, texts.en);
  i18n.addResourceBundle('zh', namespace, texts.zh);
  return function useNamespaceTranslation() {
    return useTranslation(namespace).t;
  };
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
