import { useFocusEffect } from '@react-navigation/native';
import { isLocated } from '@tea-grower/domain/routeOrder';
import { useCallback, useState } from 'react';
import { latestPosition, watchLocation } from '../../services/location';

/** Where a route starts: its centre or, if that has no position, the phone's first good fix. */
export default (center) => {
  const [fix, setFix] = useState(latestPosition);
  const isKnown = isLocated(center) || fix !== null;
  useFocusEffect(
    useCallback(
      () => (isKnown ? undefined : watchLocation({ onFix: () => setFix(latestPosition()) })),
      [isKnown],
    ),
  );
  return isLocated(center) ? center : fix;
};
