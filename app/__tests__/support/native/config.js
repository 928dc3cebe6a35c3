const values = {};

/** The settings that a phone build takes from its .env file. */
export const config = { values, nativeModule: { getConfig: () => ({ config: values }) } };
