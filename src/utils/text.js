// Whitespace, zero-width characters, Hangul fillers and the blank Braille cell.
const BLANK_TEXT =
  /^[\s\u00ad\u115f\u1160\u180e\u200b-\u200f\u2060\u2800\u3164\uffa0]*$/;
// eslint-disable-next-line no-control-regex
const ASCII_RUN = /[\u0000-\u007f]+/g;

export const isBlank = text => BLANK_TEXT.test(text);

/** The form in which typed text is sent: NFC, trimmed, and empty when nothing is visible. */
export const normalizeText = text =>
  isBlank(text) ? '' : text.normalize('NFC').trim();

export const countCodePoints = text => [...text].length;

/** An upper bound of the UTF-8 size, exact for ASCII and Hangul, without encoding the text. */
export const estimateByteCount = text =>
  text.length + 2 * text.replace(ASCII_RUN, '').length;

/** Whether `text` is over `maxByteCount`. A character takes at most three bytes, so short text is not scanned. */
export const exceedsByteCount = (text, maxByteCount) =>
  3 * text.length > maxByteCount && estimateByteCount(text) > maxByteCount;

/** The ASCII digits of typed or pasted text, such as "123 456" or full-width digits. */
export const extractDigits = text => text.normalize('NFKC').replace(/\D/g, '');

/** Replaces spaces with no-break spaces, so that a date wraps as a whole. */
export const preventLineBreaks = text => text.replace(/ /g, '\u00a0');

/** Joins the parts that have a value with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** The given name of a Korean name, or else the initials of the first two words. */
export const getInitials = name => {
  const words = normalizeText(name).split(/\s+/);
  if (/^[가-힣]+$/.test(words[0])) {
    return words[0].length === 3 && !/[팀처실과부관]$/.test(words[0])
      ? words[0].slice(1)
      : words[0].slice(0, 2);
  }
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
};
