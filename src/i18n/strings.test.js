import fs from 'node:fs';
import path from 'node:path';
import en from './en';
import ko from './ko';

const flattenStrings = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );

// Korean has no singular form.
const englishStrings = flattenStrings(en).filter(
  ([key]) => !key.endsWith('_one'),
);
const koreanStrings = flattenStrings(ko);
const keys = englishStrings.map(([key]) => key.replace(/_other$/, ''));

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const sourceCode = fs
  .readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(name => /(?<!\.test)\.jsx?$/.test(name))
  .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
  .join('\n');

const NAMESPACES = Object.keys(en).join('|');
/** Each quoted key in the source, as a pattern in which `${...}` stands for one segment. A key also uses the strings below it. */
const keyPatterns = [
  ...sourceCode.matchAll(
    new RegExp(`['"\`]((?:${NAMESPACES})\\.[^'"\`]+)['"\`]`, 'g'),
  ),
].map(
  ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '[^.]+')}(\\.|$)`),
);

it('has the same keys in Korean and English', () => {
  expect(koreanStrings.map(([key]) => key).sort()).toEqual(
    englishStrings.map(([key]) => key).sort(),
  );
});

it('has a string for every key in the source', () => {
  expect(
    keyPatterns.filter(pattern => !keys.some(key => pattern.test(key))),
  ).toEqual([]);
});

it('has no string that the source does not use', () => {
  expect(
    keys.filter(key => !keyPatterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});

it('never writes 결제, which means payment', () => {
  expect(koreanStrings.filter(([, text]) => text.includes('결제'))).toEqual([]);
});

it('puts no Korean particle directly after a value', () => {
  expect(
    koreanStrings.filter(([, text]) =>
      /}}(은|는|이|가|을|를|과|와|으로|로)(\s|$)/.test(text),
    ),
  ).toEqual([]);
});
