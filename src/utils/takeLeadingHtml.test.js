import {takeLeadingHtml} from './takeLeadingHtml';

it('keeps a body with few tags whole, however large its images are', () => {
  const html = `<p><img src="data:image/png;base64,${'A'.repeat(1000000)}"></p>`;

  expect(takeLeadingHtml(html)).toBe(html);
});

it('cuts a body with many tags between two of them', () => {
  expect(takeLeadingHtml('<p>a</p>'.repeat(5000))).toBe('<p>a</p>'.repeat(400));
});
