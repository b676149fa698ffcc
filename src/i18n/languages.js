export const LANGUAGE_SETTINGS = ['system', 'ko', 'en'];

/** The UI language, ko or en, for a language setting and the device's BCP 47 tag. */
export const resolveLanguage = (languageSetting, deviceLanguageTag) => {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return deviceLanguageTag.split('-')[0] === 'ko' ? 'ko' : 'en';
};
