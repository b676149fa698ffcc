import {Platform} from 'react-native';

afterEach(() => {
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

/** Sets `Platform.OS` (ios or android) for one test. Mock calls are cleared after each test. */
export const setPlatformOs = osName => {
  Platform.OS = osName;
};
