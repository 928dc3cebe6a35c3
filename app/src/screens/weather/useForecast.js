import Problem from '@tea-grower/domain/Problem';
import { cellOf } from '@tea-grower/domain/weather';
import { useCallback, useEffect, useState } from 'react';
import asProblem from '../../components/asProblem';
import { useApi, useSetting } from '../../redux/hooks';

/** The forecast for a position, as last kept on this phone, and the `problem` if it cannot be renewed. */
export default (position) => {
  const api = useApi();
  const { lat, lng } = cellOf(position);
  const [forecast, keep] = useSetting(`forecast ${lat},${lng}`);
  const [problem, setProblem] = useState(null);

  const renew = useCallback(async () => {
    try {
      const fresh = await api?.get('/weather', { params: { lat, lng } });
      // A captive portal can answer with JSON of its own.
      if (!Array.isArray(fresh?.days)) throw new Problem('no_connection');
      keep(fresh);
      setProblem(null);
    } catch (error) {
      setProblem(asProblem(error));
    }
  }, [api, lat, lng, keep]);

  useEffect(() => {
    renew();
  }, [renew]);

  return { forecast, problem, renew };
};
