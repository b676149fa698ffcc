import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {toSafeFileName} from './fileNames';

const anyName = fc
  .array(
    fc.oneof(
      fc.constantFrom('/', '\\', '..', '.', ' ', '\u0000', '한글', '.pdf'),
      fc.string({unit: 'grapheme'}),
    ),
    {maxLength: 60},
  )
  .map(parts => parts.join(''));

it.each([
  ['출장보고서(최종).hwp', '출장보고서(최종).hwp'],
  ['영수증.PDF'.normalize('NFD'), '영수증.PDF'],
  ['../../a.pdf', '_.._a.pdf'],
  ['..', 'attachment'],
  ['.pdf', 'attachment.pdf'],
  ['invoice\u202efdp.exe', 'invoice_fdp.exe'],
])('turns %s into %s', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

it('always gives one visible path segment', () => {
  fc.assert(
    fc.property(anyName, name => {
      expect(toSafeFileName(name)).toMatch(/^[^./\\][^/\\]*$/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('fits a long name in 255 bytes even when decomposed, and keeps the extension', () => {
  const safeName = toSafeFileName(`${'값'.repeat(300)}.hwp`);

  expect(Buffer.byteLength(safeName.normalize('NFD'))).toBeLessThanOrEqual(255);
  expect(safeName).toMatch(/값\.hwp$/);
});
