import { createContext } from 'react';

/** The signed-in account's `{ api, engine, syncNow }`, or null. */
export default createContext(null);
