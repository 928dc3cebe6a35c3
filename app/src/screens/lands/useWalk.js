import { afterFix } from '@tea-grower/domain/boundary';
import { useEffect, useEffectEvent, useState } from 'react';
import usePosition from '../../components/map/usePosition';

/** While `isWalking`, adds the phone's good fixes to a boundary. Also gives `position` and `problem`. */
export default (points, onChange) => {
  const [isStarted, setIsStarted] = useState(false);
  const { position, problem } = usePosition(true);
  const isWalking = isStarted && problem?.code !== 'location_denied';

  const record = useEffectEvent((fix) => {
    const next = afterFix(points, fix);
    if (next !== points) onChange(next);
  });

  // After a problem, the last fix may be from somewhere else.
  const fix = isWalking && !problem && position;
  useEffect(() => {
    if (fix) record(fix);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this plugin predates effect events
  }, [fix]);

  return { isWalking, position, problem, toggle: () => setIsStarted(!isWalking) };
};
