/** The options of a route that is open to `access`, as guards.js reads them. */
export const routeFor = (access, input, summary) => ({ config: { access, input, summary } });

export const publicRoute = (input, summary) => routeFor('public', input, summary);
