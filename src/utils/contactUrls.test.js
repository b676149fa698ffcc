import fc from 'fast-check';
import {buildMailtoUrl, buildTelUrl} from './contactUrls';

const createTextArbitrary = characters =>
  fc.string({unit: fc.constantFrom(...characters), maxLength: 20});

describe('buildTelUrl', () => {
  it.each([
    ['010-5550-0142', 'tel:01055500142'],
    [' 02.555.0142 ', 'tel:025550142'],
    ['(02) 555–0142', 'tel:025550142'],
    ['02)555-0142', 'tel:025550142'],
    ['０１０－５５５０－０１４２', 'tel:01055500142'],
    ['+82 10-5550-0142', 'tel:+821055500142'],
    ['(+82) 10-5550-0142', 'tel:+821055500142'],
    ['+82 (0)2 555 0142', 'tel:+8225550142'],
    ['Tel. 02-555-0142', 'tel:025550142'],
    ['02-555-0142~3', 'tel:025550142'],
    ['02-555-0142 (내선 123)', 'tel:025550142'],
    ['02-555-0142 (123)', 'tel:025550142'],
    ['02-555-0142 ext. 12', 'tel:025550142'],
    ['02-555-0142, 010-5550-0142', 'tel:025550142'],
    ['내선 1234, 02-555-0142', 'tel:025550142'],
  ])('reads %j as %s', (phone, expectedUrl) => {
    expect(buildTelUrl(phone)).toBe(expectedUrl);
  });

  it.each([
    undefined,
    null,
    '',
    '-',
    '없음',
    '*#06#',
    '010-****-0142',
    '1234',
    '02-555-0142 010-5550-0142',
  ])('returns null for %j', phone => {
    expect(buildTelUrl(phone)).toBeNull();
  });

  it('emits only digits after an optional plus', () => {
    fc.assert(
      fc.property(createTextArbitrary('01234567890123456789+-(*#;'), phone => {
        expect(String(buildTelUrl(phone))).toMatch(/^(null|tel:\+?\d+)$/);
      }),
      {seed: 1},
    );
  });
});

describe('buildMailtoUrl', () => {
  it.each([
    ['jiwoo.kim@hanul.example', 'mailto:jiwoo.kim@hanul.example'],
    [' Jiwoo@Hanul.example\n', 'mailto:Jiwoo@Hanul.example'],
    ['jiwoo＠hanul.example', 'mailto:jiwoo@hanul.example'],
    ['r&d+1@hanul.example', 'mailto:r%26d%2B1@hanul.example'],
    ['a@b.example?subject=x', 'mailto:a@b.example%3Fsubject%3Dx'],
    ['a%0Ab@c.example', 'mailto:a%250Ab@c.example'],
  ])('reads %j as %s', (email, expectedUrl) => {
    expect(buildMailtoUrl(email)).toBe(expectedUrl);
  });

  it.each([
    undefined,
    null,
    '',
    'jiwoo.kim',
    'a@b.example,c@d.example',
    'a@b.example?bcc=c@d.example',
    'a@b.example\r\nSubject: x',
    '\ud800@b.example',
  ])('returns null for %j', email => {
    expect(buildMailtoUrl(email)).toBeNull();
  });
});
