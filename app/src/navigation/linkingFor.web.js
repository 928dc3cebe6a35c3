// Marks a parameter that is not text, so that it comes back as what it was.
const JSON_SUFFIX = '.json';

const toQuery = ([name, value]) =>
  typeof value === 'string' ? [name, value] : [name + JSON_SUFFIX, JSON.stringify(value)];

const fromQuery = ([name, value]) => {
  if (!name.endsWith(JSON_SUFFIX)) return [name, value];
  try {
    return [name.slice(0, -JSON_SUFFIX.length), JSON.parse(value)];
  } catch {
    return [name, value];
  }
};

const focusedRoute = ({ routes, index = routes.length - 1 }) =>
  routes[index].state ? focusedRoute(routes[index].state) : routes[index];

/**
 * Keeps the open screen in the address, as `/?screen=Receipt&id=…`, so that back, reload and
 * bookmarks work. An address opens only a screen that this account may open.
 */
export default ({ first, screens, tabs }) => ({
  prefixes: [],
  getPathFromState: (state) => {
    const { name, params = {} } = focusedRoute(state);
    if (name === first || name === 'Home') return '/';
    const given = Object.entries(params).filter(([, value]) => value !== undefined);
    return `/?${new URLSearchParams([['screen', name], ...given.map(toQuery)])}`;
  },
  getStateFromPath: (path) => {
    const query = new URL(path, window.location.origin).searchParams;
    const { screen: name, ...params } = Object.fromEntries([...query].map(fromQuery));
    const isKnown = Object.hasOwn(screens, name) && name !== first;
    if (!isKnown) return { routes: [{ name: first }] };
    return tabs.includes(name)
      ? { routes: [{ name: first, state: { routes: [{ name, params }] } }] }
      : { routes: [{ name: first }, { name, params }] };
  },
  getActionFromState: () => undefined,
});
