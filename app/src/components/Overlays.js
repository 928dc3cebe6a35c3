import { useCallback, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useT } from '../i18n';
import theme from '../themes';
import Button from './Button';
import Column from './Column';
import { confirmHost } from './confirm';
import Notice from './Notice';
import Sheet from './Sheet';
import { QuestionContext } from './sheetContexts';
import Text from './Text';

const TOASTS = {
  notice: ({ text1, props, isVisible }) =>
    isVisible && (
      <Column style={styles.toast}>
        <Notice message={text1} tone={props.tone} style={theme.shadow} />
      </Column>
    ),
};

const Question = ({ title, message, confirmLabel, cancelLabel, onAnswer }) => {
  const t = useT();
  return (
    <Sheet isQuestion title={title} onClose={() => onAnswer(false)}>
      {message ? <Text>{message}</Text> : null}
      <Button label={confirmLabel} onPress={() => onAnswer(true)} />
      <Button
        variant='outlined'
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
};

/** Draws what `confirm` and `toast` ask for, over its children. */
const Overlays = ({ children }) => {
  const { top } = useSafeAreaInsets();
  const [[asked], setQuestions] = useState([]);
  const [sheetIds, setSheetIds] = useState([]);
  useImperativeHandle(confirmHost, () => ({
    ask: (words) =>
      new Promise((resolve) => {
        setQuestions((earlier) => [...earlier, { words, resolve }]);
      }),
  }));
  const enter = useCallback((id) => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((other) => other !== id));
  }, []);
  const hosting = useMemo(() => {
    const answer = (agreed) => {
      setQuestions((all) => all.filter((other) => other !== asked));
      asked.resolve(agreed);
    };
    const question = asked && <Question {...asked.words} onAnswer={answer} />;
    return { enter, topId: sheetIds.at(-1), question };
  }, [asked, enter, sheetIds]);
  return (
    <QuestionContext.Provider value={hosting}>
      {children}
      {!hosting.topId && hosting.question}
      <View style={styles.toasts}>
        <Toast config={TOASTS} topOffset={top + theme.space.sm} swipeable={false} />
      </View>
    </QuestionContext.Provider>
  );
};

const styles = StyleSheet.create({
  // A toast never takes a tap that was meant for the screen under it.
  toasts: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: { paddingHorizontal: theme.space.md, pointerEvents: 'none' },
});

export default Overlays;
