import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import CountBadge from '../components/CountBadge';
import { useDeclared } from '../components/declared';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useIsDesktop from '../components/useIsDesktop';
import { useT } from '../i18n';
import theme from '../themes';
import { TAB_ICONS } from './tabs';

const { colors, space } = theme;

const useNoCount = () => 0;

const Tab = ({ name, chosen, onPress, style }) => {
  const t = useT();
  const { useCount = useNoCount } = useDeclared().screens[name];
  const color = chosen ? 'ink' : 'muted';
  return (
    <Touchable role='tab' aria-selected={chosen} onPress={onPress} style={[styles.tab, style]}>
      <View style={[styles.pill, chosen && styles.chosen]}>
        <Icon name={TAB_ICONS[name]} color={color} />
        <CountBadge count={useCount()} style={styles.count} />
      </View>
      <Text
        variant='fixed'
        color={color}
        align='center'
        style={[styles.label, chosen && styles.bold]}
      >
        {t(`home.tabs.${name}`)}
      </Text>
    </Touchable>
  );
};

const useIsTyping = () => {
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return typing;
};

/** Our own bar, because a Tamil label needs a second line. On a desktop it is a rail at the side. */
const TabBar = ({ state, navigation, insets }) => {
  const isRail = useIsDesktop();
  const isTyping = useIsTyping();
  if (isTyping && !isRail) return null;
  return (
    <View
      role='tablist'
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top + space.md }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          chosen={index === state.index}
          onPress={() => navigation.navigate(name)}
          style={!isRail && styles.shared}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.ground,
  },
  rail: {
    width: 120,
    gap: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.ground,
  },
  shared: { flex: 1 },
  tab: { alignItems: 'center', paddingTop: 6, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: space.lg },
  chosen: { backgroundColor: colors.band },
  count: { position: 'absolute', top: -4, right: 0 },
  label: { maxWidth: '100%' },
  bold: { fontWeight: 'bold' },
});

export default TabBar;
