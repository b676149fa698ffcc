import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {
  createCodeResolver,
  hasSameOrigin,
  parseServerAddress,
} from './serverAddress';

const resolveCode = createCodeResolver({
  HANUL: 'https://groupware.hanul.example/',
  한울: 'gw.example.com',
  OLD: 'http://gw.example.com',
});
const parseAddress = input => parseServerAddress(input, resolveCode);

it.each([
  ['gw.example.com', 'https://gw.example.com'],
  ['https://gw.example.com/', 'https://gw.example.com'],
  ['Https://GW.Example.com', 'https://gw.example.com'],
  ['  gw.example.com.:443//  ', 'https://gw.example.com'],
  ['ｇｗ．ｅｘａｍｐｌｅ．ｃｏｍ', 'https://gw.example.com'],
  [
    'gw.example.com:8443/Mobile/api/?lang=ko#top',
    'https://gw.example.com:8443/Mobile/api',
  ],
  [
    'https://gw.example.com/a@other.example/',
    'https://gw.example.com/a@other.example',
  ],
  [' han ul ', 'https://groupware.hanul.example'],
  ['한울'.normalize('NFD'), 'https://gw.example.com'],
])('reads %s as %s', (input, baseUrl) => {
  expect(parseAddress(input)).toEqual({baseUrl});
});

it.each([
  ['  ', 'address_required'],
  ['HTTP://gw.example.com', 'plain_http'],
  ['OLD', 'plain_http'],
  ['constructor', 'unknown_organization_code'],
  ['ftp://gw.example.com', 'invalid_address'],
  ['jiwoo@gw.example.com', 'invalid_address'],
  ['gw example.com', 'invalid_address'],
  ['https:/gw.example.com', 'invalid_address'],
  ['https://', 'invalid_address'],
])('refuses "%s" with %s', (input, errorCode) => {
  expect(parseAddress(input)).toEqual({errorCode});
});

it('reads its own result as the same base URL', () => {
  fc.assert(
    fc.property(fc.webUrl({validSchemes: ['https']}), url => {
      const {baseUrl} = parseAddress(url);
      expect(parseAddress(baseUrl)).toEqual({baseUrl});
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives an HTTPS URL without a trailing slash, or an error, for any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const {baseUrl, errorCode} = parseAddress(text);
      expect(errorCode ?? baseUrl).toMatch(/^([a-z_]+|https:\/\/.*[^/])$/);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  'http://gw.example.com',
  'https://gw.example.com:8443',
  'https://gw.example.com@other.example',
  '/logo.png',
])('tells %s from the server’s origin', url => {
  expect(hasSameOrigin(url, 'https://gw.example.com/api')).toBe(false);
});
