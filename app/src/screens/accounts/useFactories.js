import { useCallback, useEffect, useState } from 'react';
import { usePublicApi } from '../../redux/hooks';

/** The server's factories, for someone who cannot sync yet: `{ factories, problem, reload }`. */
export default () => {
  const api = usePublicApi();
  const [state, setState] = useState({ factories: [], problem: null });
  const reload = useCallback(
    () =>
      api.get('/auth/factories').then(
        ({ items }) => setState({ factories: items, problem: null }),
        (problem) => setState({ factories: [], problem }),
      ),
    [api],
  );
  useEffect(() => {
    reload();
  }, [reload]);
  return { ...state, reload };
};
