import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

// profile is the discovery response with baseUrl and logoDataUri. language is system, ko or en.
const initialState = {profile: null, language: 'system'};

const serverProfileSlice = createSlice({
  name: 'serverProfile',
  initialState,
  reducers: {
    serverTrusted: (state, {payload}) => {
      state.profile = payload;
    },
    profileRefreshed: (state, {payload}) => {
      if (state.profile?.baseUrl === payload.baseUrl) {
        Object.assign(state.profile, payload);
      }
    },
    serverRemoved: state => {
      state.profile = null;
    },
    languageSelected: (state, {payload}) => {
      state.language = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectProfile: state => state.profile,
    selectPolicy: state => state.profile?.policy,
    selectLanguageSetting: state => state.language,
    selectIsModuleEnabled: (state, moduleKey) =>
      state.profile?.modules.some(
        ({key, enabled}) => key === moduleKey && enabled,
      ) ?? false,
  },
});

export const {
  serverTrusted,
  profileRefreshed,
  serverRemoved,
  languageSelected,
} = serverProfileSlice.actions;
export const {
  selectProfile,
  selectPolicy,
  selectLanguageSetting,
  selectIsModuleEnabled,
} = serverProfileSlice.selectors;
export default serverProfileSlice;
