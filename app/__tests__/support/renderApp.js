import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../server/demo/accounts';
import App from '../../App';
import { LANGUAGE_NAMES, translatorFor } from '../../src/i18n';

/** What a person does to the app on screen. `press`, `type` and `find` take translation keys. */
export const phoneIn = (language) => {
  const t = translatorFor(language);
  const phone = {
    t,
    find: (key, values) => screen.findByText(t(key, values)),
    problem: (code, params) => screen.findByText(t.problem({ code, params })),
    press: async (key, values) =>
      fireEvent.press(await screen.findByRole('button', { name: t(key, values) })),
    type: async (key, text) => fireEvent.changeText(await screen.findByLabelText(t(key)), text),

    /** Takes a key of DEMO_ACCOUNTS, such as 'collector', or `{ phone, password }`. */
    async signIn(account) {
      const { phone: number, password = DEMO_PASSWORD } = DEMO_ACCOUNTS[account] ?? account;
      await phone.type('common.phone', number);
      await phone.type('common.password', password);
      await phone.press('entry.signIn');
      await waitFor(() => expect(screen.queryByTestId('screen-SignIn')).toBeNull());
    },
    /** Closes the app and opens it again, with only what reached the disk. */
    restart() {
      screen.unmount();
      render(<App />);
    },
  };
  return phone;
};

/**
 * Starts the whole app as a fresh install, chooses `language`, and signs in through the screens if
 * `as` names an account. `server` comes from startServer.
 */
export default async (server, { as, language = 'en' } = {}) => {
  const phone = phoneIn(language);
  render(<App />);
  fireEvent.press(await screen.findByText(LANGUAGE_NAMES[language]));
  await phone.type('entry.server', server.url);
  if (as) await phone.signIn(as);
  return phone;
};
