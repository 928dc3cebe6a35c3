export default {
  chooseLanguage: 'Choose your language',
  signIn: 'Sign in',
  signInHint: 'Sign in with your phone number and password.',
  tryDemo: 'Try the demo',
  server: 'Server address',
  serverHint: 'Your factory gives you this address.',
  sessionEnded: 'You were signed out. Sign in again; nothing you saved is lost.',
};
