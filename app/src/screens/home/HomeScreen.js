import { StyleSheet, View } from 'react-native';
import { useDeclared } from '../../components/declared';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Slot from '../../components/Slot';
import Text from '../../components/Text';
import Tiles from '../../components/Tiles';
import useIsDesktop from '../../components/useIsDesktop';
import { useT } from '../../i18n';
import { useAccount, useSyncStatus } from '../../redux/hooks';
import theme from '../../themes';

const Connection = () => {
  const t = useT();
  const online = useSyncStatus('online');
  const color = online ? 'good' : 'waiting';
  return (
    <View role='status' style={styles.connection}>
      <Icon name={online ? 'access-point' : 'access-point-off'} color={color} />
      <Text color={color} style={styles.shrink}>
        {t(online ? 'home.online' : 'home.offline')}
      </Text>
    </View>
  );
};

/** Every role's home, made of the sections and tiles that the areas declare for it. */
const HomeScreen = ({ navigation }) => {
  const t = useT();
  const { name, role } = useAccount();
  const { tiles } = useDeclared();
  const isDesktop = useIsDesktop();
  const column = [styles.stack, isDesktop && styles.column];
  return (
    <Screen
      wide
      leading={<Connection />}
      actions={
        <IconButton
          icon='account-circle'
          size={36}
          label={t('home.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      band={
        <>
          <View style={styles.person}>
            <Text variant='heading' style={styles.shrink} role='heading' aria-level={1}>
              {name}
            </Text>
            <Text variant='small' style={styles.shrink}>
              {t.role(role)}
            </Text>
          </View>
          <Slot name='band' />
        </>
      }
    >
      <View style={[styles.stack, isDesktop && styles.columns]}>
        <View style={column}>
          <Slot name='body' />
        </View>
        <View style={column}>
          <Tiles
            tiles={tiles.map(({ key, label, icon, screen, params, useCount }) => ({
              key,
              icon,
              useCount,
              label: t(label),
              onPress: () => navigation.navigate(screen, params),
            }))}
          />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  connection: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  person: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.sm,
  },
  stack: { gap: theme.space.lg },
  columns: { flexDirection: 'row', gap: theme.space.xxl },
  column: { flex: 1 },
  shrink: { flexShrink: 1 },
});

export default HomeScreen;
