import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchLocation } from '../../services/location';

/** The phone's latest fix as `position`, or the `problem`, while wanted and the screen is in front. */
export default (isWanted) => {
  const [state, setState] = useState({});
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return undefined;
      return watchLocation({
        onFix: (position) => setState({ position }),
        onProblem: (problem) => setState(({ position }) => ({ position, problem })),
      });
    }, [isWanted]),
  );
  return state;
};
