import { createSlice } from '@reduxjs/toolkit';
import config from '../services/config';
import { signedIn } from './sessionSlice';

const slice = createSlice({
  name: 'settings',
  initialState: {
    language: null,
    serverAddress: null,
    serverInfo: {},
    byAccount: {},
    deviceKeys: {},
  },
  reducers: {
    languageChosen: (state, { payload }) => ({ ...state, language: payload }),
    serverChosen: (state, { payload }) => ({ ...state, serverAddress: payload }),
    serverDescribed: (state, { payload: { address, info } }) => ({
      ...state,
      serverInfo: { [address]: info },
    }),
    remembered: (state, { payload: { accountKey, name, value } }) => ({
      ...state,
      byAccount: {
        ...state.byAccount,
        [accountKey]: { ...state.byAccount[accountKey], [name]: value },
      },
    }),
  },
  // Kept after signing out: with it, strangers' wrong guesses cannot lock this phone out.
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload: { address, user, deviceKey } }) => ({
      ...state,
      deviceKeys: { ...state.deviceKeys, [`${address}-${user.phone}`]: deviceKey },
    })),
});

export const { languageChosen, serverChosen, serverDescribed, remembered } = slice.actions;

export const selectLanguage = ({ settings }) => settings.language;

export const selectServerAddress = ({ settings }) => settings.serverAddress ?? config.serverAddress;

export const selectDeviceKey = (state, phone) =>
  state.settings.deviceKeys[`${selectServerAddress(state)}-${phone}`];

export default slice.reducer;
