import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {
  findTitleProblem,
  groupDigits,
  parseNumber,
  toRequestContent,
  validateDraft,
} from './draftRules';

const CONTEXT = {drafterId: 'me', maxAttachmentCount: 2};
const AMOUNT = {key: 'amount', type: 'number', required: true, options: []};

const createDraft = ({fields = [], ...content}) => ({
  template: {id: 'form', fields},
  title: 'Title',
  bodyText: '',
  fieldValues: {},
  urgent: false,
  approvers: [{id: 'lead'}],
  attachments: [],
  ...content,
});

const listCodes = content =>
  validateDraft(createDraft(content), CONTEXT).map(({code}) => code);

describe('groupDigits', () => {
  it.each([
    ['460000', '460,000'],
    ['-1250000.1234', '-1,250,000.1234'],
    ['-100', '-100'],
    ['0012345', '0012345'],
    ['1250,0', '1250,0'],
    ['', ''],
  ])('shows %j as %j', (text, expected) => {
    expect(groupDigits(text)).toBe(expected);
  });

  it('never changes the value that is sent', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^-?\d{1,25}(\.\d{1,6})?$/), text => {
        expect(parseNumber(groupDigits(text))).toBe(parseNumber(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseNumber', () => {
  it.each([
    ['1,250,000', '1250000'],
    ['0.5', '0.5'],
    ['0', '0'],
    [' １，２５０ ', '1250'],
    ['1 250 000', '1250000'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['\u22123', '-3'],
    ['+3', '3'],
    ['12345678901234567890.10', '12345678901234567890.10'],
  ])('reads %j as %j', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['1,5', '0,500', '1.250.000', '1e3', '0x10', '5만', '-', '.'])(
    'refuses %j',
    text => {
      expect(parseNumber(text)).toBeNull();
    },
  );

  it('reads every grouped integer as its digits', () => {
    fc.assert(
      fc.property(fc.bigInt(), number => {
        expect(parseNumber(number.toLocaleString('en-US'))).toBe(`${number}`);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a plain decimal or null for any text', () => {
    const text = fc.string({unit: fc.constantFrom(...'0123,.- +e')});
    fc.assert(
      fc.property(text, typedText => {
        expect(String(parseNumber(typedText))).toMatch(
          /^(null|-?(0|[1-9]\d*)(\.\d+)?)$/,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('validateDraft', () => {
  const withValue = (field, value) => ({
    fields: [{...AMOUNT, ...field}],
    fieldValues: {amount: value},
  });

  it.each([
    ['an invisible title', {title: ' \u3164\u200b'}, 'required'],
    ['a missing required value', {fields: [AMOUNT]}, 'required'],
    ['text in a number', withValue({}, 'ten'), 'number'],
    ['February 30', withValue({type: 'date'}, '2027-02-30'), 'date'],
    ['an unknown option', withValue({type: 'select'}, 'Taxi'), 'select'],
    ['an unknown field type', withValue({type: 'table'}, ''), 'unsupported'],
    ['an empty line', {approvers: []}, 'noApprover'],
    ['the drafter in the line', {approvers: [{id: 'me'}]}, 'ownApprover'],
    [
      'a repeated approver',
      {approvers: [{id: 'a'}, {id: 'a'}]},
      'duplicateApprover',
    ],
    ['too many files', {attachments: [{}, {}, {}]}, 'tooManyFiles'],
  ])('reports %s', (description, content, code) => {
    expect(listCodes(content)).toEqual([code]);
  });

  it('accepts 0 in a required number', () => {
    expect(listCodes(withValue({}, '0'))).toEqual([]);
  });

  it('accepts a title exactly when it has 1 to 200 composed characters', () => {
    const character = fc.constantFrom('a', '한', '한'.normalize('NFD'), '😀');
    const length = fc.oneof(fc.nat(2), fc.integer({min: 198, max: 202}));
    fc.assert(
      fc.property(character, length, (text, count) => {
        expect(listCodes({title: text.repeat(count)}).length === 0).toBe(
          count >= 1 && count <= 200,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts a line exactly when it has distinct members other than the drafter', () => {
    const line = fc.array(fc.constantFrom('me', 'a', 'b', 'c'), {maxLength: 4});
    fc.assert(
      fc.property(line, ids => {
        const otherIds = new Set(ids.filter(id => id !== 'me'));
        expect(listCodes({approvers: ids.map(id => ({id}))}).length === 0).toBe(
          ids.length > 0 && otherIds.size === ids.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never accepts a required field that the request would omit', () => {
    const type = fc.constantFrom('text', 'number', 'date', 'select');
    const value = fc.oneof(
      fc.string(),
      fc.constantFrom('', ' ', '\u3164', '0', '2027-01-15', 'Taxi'),
    );
    fc.assert(
      fc.property(type, value, (fieldType, text) => {
        const content = withValue({type: fieldType, options: ['Taxi']}, text);
        const {fieldValues} = toRequestContent(createDraft(content), []);
        expect(listCodes(content).length === 0).toBe('amount' in fieldValues);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('toRequestContent', () => {
  it('composes and trims the title', () => {
    const draft = createDraft({title: ' 출장비 정산 '.normalize('NFD')});

    expect(toRequestContent(draft, []).title).toBe('출장비 정산');
  });

  it('keeps the indentation and the line breaks of the body', () => {
    const draft = createDraft({bodyText: '  1. a < b\n  2. c'});

    expect(toRequestContent(draft, []).bodyText).toBe('  1. a < b\n  2. c');
  });
});

it.each([
  ['only invisible characters', ' \u3164\u200b', 'required'],
  ['200 emoji', '🎉'.repeat(200), null],
  ['200 decomposed syllables', '한'.normalize('NFD').repeat(200), null],
  ['201 letters', 'a'.repeat(201), 'tooLong'],
])('checks a title of %s', (_, title, expected) => {
  expect(findTitleProblem(title)).toBe(expected);
});
