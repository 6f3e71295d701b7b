import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Strings end up in native text views, where there is no markup to escape.
  interpolation: { escapeValue: false },
});

export type EnumName = keyof typeof en.enums;

/** The words for a value sent by the server. One that this version doesn't know is spelled out. */
export function enumLabel(name: EnumName, value: string): string {
  const words = value.replaceAll('_', ' ');
  return i18next.t(`enums.${name}.${value}`, {
    defaultValue: words.charAt(0).toUpperCase() + words.slice(1),
  });
}

export { i18next };
