import {getLocales} from 'react-native-localize';
import {locale} from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  getTimeZone: () => 'Asia/Seoul',
}));

describe('locale', () => {
  it("reads the device's first language on every call", () => {
    getLocales
      .mockReturnValueOnce([{languageTag: 'ko-KR'}, {languageTag: 'en-US'}])
      .mockReturnValueOnce([{languageTag: 'en-GB'}]);

    expect(locale.getLanguageTag()).toBe('ko-KR');
    expect(locale.getLanguageTag()).toBe('en-GB');
  });

  it("reads the device's time zone", () => {
    expect(locale.getTimeZone()).toBe('Asia/Seoul');
  });
});
