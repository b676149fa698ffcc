import {getDeviceInfo} from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));

describe('getDeviceInfo', () => {
  it('reads the version and the build number, and no identifier', () => {
    expect(getDeviceInfo()).toEqual({version: '1.2.0', buildNumber: '34'});
  });
});
