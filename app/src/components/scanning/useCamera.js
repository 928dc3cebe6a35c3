import { useCallback, useRef, useState } from 'react';
import { useSetting } from '../../redux/hooks';
import repeatFilter from '../../services/repeatFilter';

/** The QR camera's side of a scanner. It is on as last chosen, or else where there is no NFC. */
export default (onScan, nfcState) => {
  const [chosen, choose] = useSetting('scanWithCamera', null);
  const [state, setState] = useState(null);
  const [repeats] = useState(() => repeatFilter({ sliding: true }));
  const lastText = useRef(null);
  const isOn = chosen ?? nfcState === 'missing';

  const onState = useCallback(
    (next) => {
      // The last card may still be in view when the camera comes back.
      if (next === 'looking') repeats.isNew(lastText.current);
      setState(next);
    },
    [repeats],
  );

  return {
    isOn,
    state,
    onState,
    onText: (text) => {
      lastText.current = text;
      if (repeats.isNew(text)) onScan({ text });
    },
    toggle: () => {
      setState(null);
      choose(!isOn);
    },
  };
};
