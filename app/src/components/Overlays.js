import { useImperativeHandle, useState } from 'react';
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
import Text from './Text';

const TOASTS = {
  notice: ({ text1, props, isVisible }) =>
    isVisible && (
      <Column style={styles.toast}>
        <Notice message={text1} tone={props.tone} style={theme.shadow} />
      </Column>
    ),
};

/** Draws what `confirm` and `toast` ask for, over every screen. */
const Overlays = () => {
  const t = useT();
  const { top } = useSafeAreaInsets();
  const [questions, setQuestions] = useState([]);
  useImperativeHandle(confirmHost, () => ({
    ask: (asked) =>
      new Promise((resolve) => {
        setQuestions((earlier) => [...earlier, { ...asked, resolve }]);
      }),
  }));
  const [question] = questions;
  const answer = (agreed) => () => {
    setQuestions((all) => all.filter((other) => other !== question));
    question.resolve(agreed);
  };
  return (
    <>
      {question && (
        <Sheet title={question.title} onClose={answer(false)}>
          {question.message ? <Text>{question.message}</Text> : null}
          <Button label={question.confirmLabel} onPress={answer(true)} />
          <Button
            variant='outlined'
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={answer(false)}
          />
        </Sheet>
      )}
      <View style={styles.toasts}>
        <Toast config={TOASTS} topOffset={top + theme.space.sm} swipeable={false} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // A toast never takes a tap that was meant for the screen under it.
  toasts: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: { paddingHorizontal: theme.space.md, pointerEvents: 'none' },
});

export default Overlays;
