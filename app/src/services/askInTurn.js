import { withLock } from './tabs';

/**
 * Runs `ask`, which asks for a permission, once any earlier question has been answered. Android
 * refuses a second question unseen, and React Native then loses the answer to the first.
 */
export default (ask) => withLock('permission', ask);
