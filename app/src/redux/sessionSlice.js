import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  // `ended` is set when the server ended the session, so that sign-in can say why it is shown.
  initialState: { current: null, ended: false },
  reducers: {
    signedIn: (state, { payload: { address, accessToken, refreshToken, user } }) => ({
      current: { address, accessToken, refreshToken, user },
      ended: false,
    }),
    sessionShared: (state, { payload }) => payload,
    signedOut: () => ({ current: null, ended: false }),
    sessionEnded: () => ({ current: null, ended: true }),
  },
});

export const { signedIn, signedOut, sessionEnded, sessionShared } = slice.actions;

export const selectSession = ({ session }) => session.current;

/** Everything that the phone keeps for an account is kept under this. */
export const selectAccountKey = ({ session: { current } }) =>
  current && `${current.address}-${current.user.id}`;

export default slice.reducer;
