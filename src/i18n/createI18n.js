// Hermes lacks Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import en from './en';
import ko from './ko';

export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, ko: {translation: ko}},
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
