import { useContext, useEffect, useId, useImperativeHandle, useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n';
import theme from '../themes';
import Column from './Column';
import Heading from './Heading';
import IconButton from './IconButton';
import Notice from './Notice';
import scrolling from './scrolling';
import { QuestionContext, SheetFailureContext } from './sheetContexts';
import useIsDesktop from './useIsDesktop';

const { colors, space } = theme;

const OpenSheet = ({ title, onClose, footer, scroll = true, isQuestion, children }) => {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const id = useId();
  const { enter, topId, question } = useContext(QuestionContext);
  useEffect(() => (isQuestion ? undefined : enter(id)), [enter, id, isQuestion]);
  const [failure, setFailure] = useState(null);
  const showFailure = useRef(null);
  useImperativeHandle(showFailure, () => setFailure);
  const outside = (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onClose}
      style={[styles.outside, { minHeight: top + theme.sizes.touch }]}
    />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
        {outside}
        <Column
          style={[
            styles.panel,
            isDesktop && styles.dialog,
            !scroll && styles.tall,
            { paddingBottom: bottom },
          ]}
        >
          <View style={styles.header}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton icon='close' label={t('common.close')} onPress={onClose} />
          </View>
          {failure && <Notice tone='error' message={t.problem(failure)} style={styles.failure} />}
          <SheetFailureContext.Provider value={showFailure}>
            {scroll ? (
              <ScrollView {...scrolling} contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.content}>{footer}</View>}
          </SheetFailureContext.Provider>
        </Column>
        {isDesktop && outside}
      </KeyboardAvoidingView>
      {topId === id && question}
    </Modal>
  );
};

/** A panel that rises over the screen. With `scroll={false}` it is tall, for a list to fill. */
const Sheet = ({ visible = true, ...props }) => (visible ? <OpenSheet {...props} /> : null);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colors.ground,
  },
  dialog: { maxWidth: 520, borderBottomLeftRadius: space.lg, borderBottomRightRadius: space.lg },
  tall: { height: '90%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  title: { flex: 1 },
  failure: { marginHorizontal: space.xl, marginBottom: space.sm },
  content: { gap: space.md, padding: space.xl, paddingTop: space.xs },
});

export default Sheet;
