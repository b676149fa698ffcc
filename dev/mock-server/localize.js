/** Replaces every `{ko, en}` pair inside `value` with its text in `language`. */
const localize = (value, language) => {
  if (Array.isArray(value)) {
    return value.map(item => localize(item, language));
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if ('ko' in value && 'en' in value) {
    return value[language];
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, item]) => item !== undefined)
      .map(([key, item]) => [key, localize(item, language)]),
  );
};

/** Builds a `{ko, en}` pair from `createText(language)`. */
const createLocalizedText = createText => ({
  ko: createText('ko'),
  en: createText('en'),
});

/** Whether `text`, a string or a `{ko, en}` pair, contains `query` in either language. */
const containsText = (text, query) =>
  ['ko', 'en'].some(language =>
    localize(text, language).toLowerCase().includes(query.toLowerCase()),
  );

module.exports = {containsText, createLocalizedText, localize};
