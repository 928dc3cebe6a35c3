import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n';
import theme from '../themes';
import Column from './Column';
import Heading from './Heading';
import IconButton from './IconButton';
import scrolling from './scrolling';

const { colors, space } = theme;

/** A panel that rises over the screen. With `scroll={false}` it is tall, for a list to fill. */
const Sheet = ({ visible = true, title, onClose, footer, scroll = true, children }) => {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: top + theme.sizes.touch }]}
        />
        <Column style={[styles.panel, !scroll && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.header}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton icon='close' label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView {...scrolling} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colors.ground,
  },
  tall: { height: '90%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.xs },
});

export default Sheet;
