import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

// Long enough for the step itself to reach the screen first.
const PAUSE_MS = 150;

const ShownContext = createContext(true);

/** False in a step that is drawn ahead, which must not take the focus or the camera. */
export const useIsShown = () => useContext(ShownContext);

const Step = ({ isShown = false, children }) => {
  const [ahead] = useState(children);
  return (
    <ShownContext value={isShown}>
      <View aria-hidden={!isShown} style={[styles.step, !isShown && styles.ahead]}>
        {isShown ? children : ahead}
      </View>
    </ShownContext>
  );
};

/**
 * Shows the step called `name`. In the pause that follows, it draws `next` out of sight: a likeness
 * of the step to come, which then has only to be filled in. No step is used twice.
 */
const Steps = ({ name, next, children }) => {
  const [turn, setTurn] = useState({ name, number: 0 });
  if (turn.name !== name) setTurn({ name, number: turn.number + 1 });
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(turn)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  return [
    <Step key={turn.number} isShown>
      {children}
    </Step>,
    settled === turn && <Step key={turn.number + 1}>{next}</Step>,
  ];
};

const styles = StyleSheet.create({
  step: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  ahead: Platform.OS === 'web' ? { visibility: 'hidden' } : { display: 'none' },
});

export default Steps;
