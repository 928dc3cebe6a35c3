import { StyleSheet, View } from 'react-native';
import Column from '../components/Column';
import CountBadge from '../components/CountBadge';
import { useDeclared } from '../components/declared';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { useT } from '../i18n';
import theme from '../themes';
import { TAB_ICONS } from './tabs';

const { colors, space } = theme;

const useNoCount = () => 0;

const Tab = ({ name, chosen, onPress }) => {
  const t = useT();
  const { useCount = useNoCount } = useDeclared().screens[name];
  const color = chosen ? 'ink' : 'muted';
  return (
    <Touchable role='tab' aria-selected={chosen} onPress={onPress} style={styles.tab}>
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

/** Our own bar, because a Tamil label needs a second line. */
const TabBar = ({ state, navigation, insets }) => (
  <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
    <Column role='tablist' style={styles.tabs}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          chosen={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Column>
  </View>
);

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.ground },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: space.lg },
  chosen: { backgroundColor: colors.band },
  count: { position: 'absolute', top: -4, right: 0 },
  label: { maxWidth: '100%' },
  bold: { fontWeight: 'bold' },
});

export default TabBar;
