import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {createHtmlPage} from './createHtmlPage';
import {sanitizeHtml} from './sanitizeHtml';

const FRAGMENTS = [
  '<script>',
  '</script>',
  '<img ',
  '<a ',
  '<p ',
  '<svg ',
  '<iframe ',
  '<meta ',
  '<form ',
  '<!--',
  '-->',
  '>',
  '<',
  '"',
  "'",
  'onerror=x ',
  'href=//other.example ',
  'src="https://other.example/a.png" ',
  'text',
];

it.each([
  '<table width="900"><tr><td colspan="2" rowspan="3">합계</td></tr></table>',
  '<p style="text-align:center;">a &lt; b &amp; c<br></p>',
  '<img src="data:image/png;base64,iVBORw0KGgo=">',
])('keeps %s', html => {
  expect(sanitizeHtml(html)).toBe(html);
});

it.each([
  ['<a href="https://other.example" target="_blank">link</a>', '<a>link</a>'],
  ['<img src="https://other.example/pixel.png">', '<img src>'],
  ['<img src="data:image/svg+xml;base64,PHN2Zz4=">', '<img src>'],
  [
    '<meta http-equiv="refresh" content="0;url=https://other.example">text',
    'text',
  ],
  ['<style>@import "https://other.example";</style>text', 'text'],
  [
    '<p style="background:url(https://other.example)">text</p>',
    '<p style>text</p>',
  ],
  ['<form action="https://other.example"><input name="pin"></form>', ''],
])('reduces %s to %s', (html, expected) => {
  expect(sanitizeHtml(html)).toBe(expected);
});

it('leaves no active tag or attribute in any mix of fragments', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...FRAGMENTS), {maxLength: 30}),
      fragments => {
        const tagsWithoutValues =
          sanitizeHtml(fragments.join(''))
            .replace(/[=]"[^"]*"/g, '')
            .match(/<[^>]*>/g) ?? [];
        expect(tagsWithoutValues.join('')).not.toMatch(
          /script|svg|iframe|meta|form|onerror|href/,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('starts the page with a policy that allows no script and no network', () => {
  expect(createHtmlPage('text', {fontScale: 1})).toMatch(
    /^<!doctype html><html><head><meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:;/,
  );
});
