import { once } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type * as en from './en';
import * as launchTexts from './launchTexts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...launchTexts } } },
  initAsync: false,
  // Text is never drawn as markup, so escaping would only show entities to the user.
  interpolation: { escapeValue: false },
});

const addTexts = once((texts: typeof en) => i18n.addResourceBundle('en', 'translation', texts));

export async function loadAllTexts(): Promise<void> {
  addTexts(await import('./en'));
}
