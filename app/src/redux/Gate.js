import { createContext, useLayoutEffect, useRef, useState } from 'react';

/** A function through which changes of records reach the components below. */
export const GateContext = createContext((listener) => listener());

/** While shut, holds back changes of records, so that a save does not redraw screens out of sight. */
const Gate = ({ isShut, children }) => {
  const held = useRef(null);
  const [pass] = useState(
    () => (listener) => (held.current ? held.current.add(listener) : listener()),
  );
  useLayoutEffect(() => {
    const waiting = held.current;
    held.current = isShut ? new Set() : null;
    waiting?.forEach((listener) => listener());
  }, [isShut]);
  return <GateContext value={pass}>{children}</GateContext>;
};

export default Gate;
