import { createSlice } from '@reduxjs/toolkit';
import config from '../services/config';

const slice = createSlice({
  name: 'settings',
  initialState: { language: null, serverAddress: null, serverInfo: {}, byAccount: {} },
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
});

export const { languageChosen, serverChosen, serverDescribed, remembered } = slice.actions;

export const selectLanguage = ({ settings }) => settings.language;

export const selectServerAddress = ({ settings }) => settings.serverAddress ?? config.serverAddress;

export default slice.reducer;
