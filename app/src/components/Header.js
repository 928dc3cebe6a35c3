import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import { TabContext } from './declared';
import IconButton from './IconButton';
import Slot from './Slot';
import Text from './Text';

const { space } = theme;

/** A screen's top line: back, the title or `leading`, the sync cloud on a tab, then `actions`. */
const Header = ({ title, leading, actions }) => {
  const t = useT();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTab = useContext(TabContext);
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  // The other tabs' clouds would be drawn again at every save, for nobody.
  const isChosenTab = useNavigationState(({ routes, index }) => isTab && routes[index].key === key);
  const hasBack = !isTab && !isFirst;
  return (
    <View style={[styles.header, hasBack && styles.withBack]}>
      {hasBack && (
        <IconButton icon='chevron-left' label={t('common.back')} onPress={navigation.goBack} />
      )}
      <View style={styles.title}>
        {title ? (
          <Text variant='title' role='heading' aria-level={1} {...theme.barTitles[t.language]}>
            {title}
          </Text>
        ) : (
          leading
        )}
      </View>
      {isChosenTab && <Slot name='status' />}
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
});

export default Header;
