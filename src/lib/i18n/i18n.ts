// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { en } from "./locales/en";

declare module "i18next" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can be augmented.
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components use `useTranslation`; other code calls `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
