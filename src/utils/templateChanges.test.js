import {migrateFieldValues} from './templateChanges';

const createTemplate = (type, options = []) => ({
  fields: [{key: 'item', label: 'Item', type, options}],
});

const migrateValue = (value, previous, template, translations = []) =>
  migrateFieldValues(
    {template: previous, fieldValues: {item: value}},
    template,
    translations,
  );

const TEXT = createTemplate('text');
const NUMBER = createTemplate('number');
const ENGLISH_SELECT = createTemplate('select', ['Printing', 'Travel']);
const KOREAN_SELECT = createTemplate('select', ['인쇄비', '여비']);

it.each([
  [
    'an option that moved',
    'Travel',
    ENGLISH_SELECT,
    createTemplate('select', ['Travel']),
  ],
  ['a number in a field that became text', '12', NUMBER, TEXT],
  ['a half-typed number', '1,2', NUMBER, NUMBER],
])('keeps %s', (description, value, previous, template) => {
  expect(migrateValue(value, previous, template)).toEqual({
    fieldValues: {item: value},
    droppedValues: [],
  });
});

it.each([
  ['the value of a removed field', 'Daegu', TEXT, {fields: []}],
  ['text in a field that became a number', 'Daegu', TEXT, NUMBER],
  [
    'an option that was replaced',
    'Travel',
    ENGLISH_SELECT,
    createTemplate('select', ['Printing', 'Events']),
  ],
])('points out %s', (description, value, previous, template) => {
  expect(migrateValue(value, previous, template)).toEqual({
    fieldValues: {},
    droppedValues: [{label: 'Item', value}],
  });
});

it('translates an option by its current index, not by its index in the draft', () => {
  const previous = createTemplate('select', ['여비', '인쇄비']);

  const {fieldValues} = migrateValue('여비', previous, ENGLISH_SELECT, [
    KOREAN_SELECT,
  ]);

  expect(fieldValues).toEqual({item: 'Travel'});
});
