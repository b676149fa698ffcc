import {URL} from 'react-native-url-polyfill';

const SCHEME = /^([a-z][a-z0-9+.-]*):\/\//i;
const ORGANIZATION_CODE = /^[^./:]+$/;
const ASCII_HOST = /^([a-z0-9_-]+(\.[a-z0-9_-]+)*|\[[0-9a-f:]+\])$/;

/** Parses `text` against an optional `baseUrl`, or returns null. */
export const parseUrl = (text, baseUrl) => {
  try {
    return new URL(text, baseUrl);
  } catch {
    return null;
  }
};

export const isHttpsUrl = text => parseUrl(text)?.protocol === 'https:';

export const hasSameOrigin = (url, otherUrl) =>
  parseUrl(url)?.origin === parseUrl(otherUrl).origin;

/** The host that pins are keyed by: lower case, without the port. */
export const getHost = baseUrl => parseUrl(baseUrl).hostname;

export const formatServerAddress = baseUrl => baseUrl.replace(SCHEME, '');

/** Returns a lookup of `addressesByCode` that ignores letter case and spaces. */
export const createCodeResolver = addressesByCode => {
  const normalizeCode = code =>
    code.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const addresses = new Map(
    Object.entries(addressesByCode).map(([code, address]) => [
      normalizeCode(code),
      address,
    ]),
  );
  return code => addresses.get(normalizeCode(code));
};

/** Turns a typed address or organization code into `{baseUrl}` or `{errorCode}`. */
export const parseServerAddress = (input, resolveOrganizationCode) => {
  const text = input.normalize('NFKC').trim();
  if (!text) {
    return {errorCode: 'address_required'};
  }
  const address = ORGANIZATION_CODE.test(text)
    ? resolveOrganizationCode(text)
    : text;
  if (!address) {
    return {errorCode: 'unknown_organization_code'};
  }
  const scheme = SCHEME.exec(address)?.[1].toLowerCase();
  if (scheme === 'http') {
    return {errorCode: 'plain_http'};
  }
  const url = parseUrl(scheme ? address : `https://${address}`);
  const host = url?.hostname.replace(/\.$/, '');
  if (
    url?.protocol !== 'https:' ||
    url.username ||
    url.password ||
    !ASCII_HOST.test(host) ||
    /^https?$/.test(host)
  ) {
    return {errorCode: 'invalid_address'};
  }
  const port = url.port && `:${url.port}`;
  return {baseUrl: `https://${host}${port}${url.pathname.replace(/\/+$/, '')}`};
};
