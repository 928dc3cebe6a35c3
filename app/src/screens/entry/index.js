import SignInScreen from './SignInScreen';

export default {
  screens: {
    SignIn: { component: SignInScreen, who: ['signedOut'] },
  },
};
