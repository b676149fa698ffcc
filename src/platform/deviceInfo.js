import DeviceInfo from 'react-native-device-info';

export const getDeviceInfo = () => ({
  version: DeviceInfo.getVersion(),
  buildNumber: DeviceInfo.getBuildNumber(),
});
