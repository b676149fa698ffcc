import {parseFieldValue} from './draftRules';
import {isBlank} from './text';

const findField = (template, key) =>
  template?.fields.find(field => field.key === key);

/** Whether a select of `template` has a value in `fieldValues` that is not among its options. */
export const hasUnknownOption = (template, fieldValues) =>
  template.fields.some(
    field =>
      field.type === 'select' &&
      parseFieldValue(field, fieldValues[field.key]) === null,
  );

/** An option is localized text, so only its index in a translation of the same template identifies it. */
const translateOption = (field, value, translations) =>
  translations
    .map(translation => findField(translation, field.key)?.options ?? [])
    .filter(options => options.length === field.options.length)
    .map(options => field.options[options.indexOf(value)])
    .find(Boolean);

/** The value that `field` takes over from `previousField`, or undefined when it does not fit. */
const convertValue = (previousField, field, value, translations) => {
  if (!field) {
    return undefined;
  }
  if (parseFieldValue(field, value) !== null) {
    return value;
  }
  if (field.type === 'select') {
    return translateOption(field, value, translations);
  }
  // A half-typed number is still the user's text.
  return field.type === previousField?.type ? value : undefined;
};

/**
 * Moves the values of `draft` to the current `template`, and returns `{fieldValues, droppedValues}`.
 * `translations` are the current template in the other languages.
 */
export const migrateFieldValues = (draft, template, translations) => {
  const fieldValues = {};
  const droppedValues = [];
  for (const [key, value] of Object.entries(draft.fieldValues)) {
    if (!isBlank(value)) {
      const previousField = findField(draft.template, key);
      const field = findField(template, key);
      const nextValue = convertValue(previousField, field, value, translations);
      if (nextValue === undefined) {
        droppedValues.push({label: previousField?.label ?? key, value});
      } else {
        fieldValues[key] = nextValue;
      }
    }
  }
  return {fieldValues, droppedValues};
};

/** The text of each field of `draft`, in the order of its template. */
export const listFieldValues = ({template, fieldValues}) =>
  template.fields.map(({key}) => fieldValues[key] ?? '');
