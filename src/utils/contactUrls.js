// Fewer digits are an extension or a masked number, which a mobile phone cannot dial.
const MIN_DIGIT_COUNT = 7;
// The limit of E.164. More digits are two numbers without a separator.
const MAX_DIGIT_COUNT = 15;
// A match ends before a second number, a range (~3) or a worded extension.
const PHONE_NUMBER = /\+?\(?\d[\d\s().\u2010-\u2015\u2212-]*/g;
const TRUNK_PREFIX = /^(\+\d+[\s-]*)\(0\)/;
const TRAILING_EXTENSION = /\(\d{0,5}\)?\s*$/;
// encodeURIComponent throws on a lone surrogate.
const EMAIL_ADDRESS = /^([^\s@,;<>\ud800-\udfff]+)@([^\s@,;<>\ud800-\udfff]+)$/;

const isDialable = number => {
  const digitCount = number.replace('+', '').length;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
};

/** A tel: URL of only the digits and leading plus of the first dialable number in `phone`, or null without one. */
export const buildTelUrl = phone => {
  const number = (phone?.normalize('NFKC').match(PHONE_NUMBER) ?? [])
    .map(text =>
      text
        .replace(TRUNK_PREFIX, '$1')
        .replace(TRAILING_EXTENSION, '')
        .replace(/[^+\d]/g, ''),
    )
    .find(isDialable);
  return number ? `tel:${number}` : null;
};

/** A mailto: URL in which `email` cannot add a header or a recipient, or null unless it is one address. */
export const buildMailtoUrl = email => {
  const match = EMAIL_ADDRESS.exec(email?.normalize('NFKC').trim() ?? '');
  return match && `mailto:${match.slice(1).map(encodeURIComponent).join('@')}`;
};
