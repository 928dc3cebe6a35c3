import { useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import theme from '../themes';
import Column from './Column';
import { TabContext } from './declared';
import Hatch from './Hatch';
import Header from './Header';
import scrolling from './scrolling';
import { useIsShown } from './Steps';

const { colors, space } = theme;

/**
 * The frame of every screen. The content scrolls, padded and spaced, unless `scroll={false}` leaves
 * that to a list. `toolbar` stays under the title and `footer` at the bottom. `band` is drawn on the
 * blue band, and scrolls away with the content. `wide` uses more of a desktop. `blue` colours
 * the title line alone.
 */
const Screen = ({
  title,
  leading,
  actions,
  toolbar,
  band,
  footer,
  scroll = true,
  wide,
  blue,
  children,
}) => {
  const { name } = useRoute();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useContext(TabContext);
  const isBlue = Boolean(isTab || band || toolbar);
  return (
    <View
      testID={useIsShown() ? `screen-${name}` : undefined}
      style={[
        styles.screen,
        { paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[(isBlue || blue) && styles.blue, { paddingTop: top }]}>
        <Column wide={wide}>
          <Header title={title} leading={leading} actions={actions} />
          {toolbar && <View style={styles.onBand}>{toolbar}</View>}
        </Column>
      </View>
      {scroll ? (
        <ScrollView {...scrolling} contentContainerStyle={styles.grow}>
          {band && (
            <View style={styles.blue}>
              <Column wide={wide} style={styles.onBand}>
                {band}
              </Column>
            </View>
          )}
          {isBlue && <Hatch />}
          <Column wide={wide} style={[styles.content, !isBlue && styles.underTitle]}>
            {children}
          </Column>
        </ScrollView>
      ) : (
        <Column wide={wide} style={styles.fill}>
          {children}
        </Column>
      )}
      {footer && (
        <View style={styles.footerEdge}>
          <Column wide={wide} style={styles.footer}>
            {footer}
          </Column>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  blue: { backgroundColor: colors.band },
  onBand: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.lg },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.xl },
  underTitle: { paddingTop: space.sm },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.line },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.md },
});

export default Screen;
