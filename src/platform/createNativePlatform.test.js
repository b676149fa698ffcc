import {createTestPlatform} from '../../tests/support/createTestPlatform';
import {createNativePlatform} from './createNativePlatform';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: () => {}}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-biometrics', () => ({}));
jest.mock('react-native-blob-util', () => ({fs: {dirs: {}}}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getBuildNumber: () => '1',
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-ssl-public-key-pinning', () => ({
  addSslPinningErrorListener: () => {},
}));
jest.mock('react-native-webview', () => ({}));

// axios offers its XHR adapter only when this global exists on import.
jest.mock('axios', () => ({getAdapter: name => `${name} adapter`}));

const listMemberPaths = platform =>
  Object.entries(platform).flatMap(([name, member]) => [
    name,
    ...(typeof member === 'object'
      ? Object.keys(member).map(key => `${name}.${key}`)
      : []),
  ]);

describe('createNativePlatform', () => {
  it('has no member that the platform of the tests lacks', () => {
    const testMemberPaths = listMemberPaths(createTestPlatform({}));

    const missingPaths = listMemberPaths(createNativePlatform()).filter(
      memberPath => !testMemberPaths.includes(memberPath),
    );

    expect(missingPaths).toEqual([]);
  });

  it('sends requests through XMLHttpRequest, which the pins apply to', () => {
    expect(createNativePlatform().httpAdapter).toBe('xhr adapter');
  });

  it("does not know the mock server's organization codes", () => {
    const [
      {code},
    ] = require('../../dev/mock-server/fixtures/organizations.json');

    expect(
      createNativePlatform().resolveOrganizationCode(code),
    ).toBeUndefined();
  });
});
