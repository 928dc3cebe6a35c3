import { audienceOf } from './declarationsFor';

const FIRST_SCREENS = { signedOut: 'SignIn', inactive: 'Waiting' };

/** The screen at the bottom of the stack. */
export default (account) => FIRST_SCREENS[audienceOf(account)] ?? 'Tabs';
