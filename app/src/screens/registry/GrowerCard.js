import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useT } from '../../i18n';
import theme from '../../themes';
import GrowerQr from './GrowerQr';
import { bookOf } from './GrowerRow';

const { colors, radius, space, withText } = theme;

const QR_SIZE = 128;
const LARGEST_QR = 360;

/** A grower's card on the screen. A tap enlarges its code, for a poor camera or a cracked screen. */
const GrowerCard = ({ grower, hint }) => {
  const t = useT();
  const { width, height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable onPress={() => setEnlarged(true)} style={styles.card}>
        <GrowerQr grower={grower} size={QR_SIZE} />
        <View style={styles.words}>
          <Text variant='strong'>{grower.name}</Text>
          <Text variant='heading'>{bookOf(t, grower)}</Text>
          {hint ? (
            <Text variant='small' color='muted'>
              {hint}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <Sheet visible={enlarged} title={grower.name} onClose={() => setEnlarged(false)}>
        <View style={styles.enlarged}>
          <GrowerQr grower={grower} size={Math.min(LARGEST_QR, width - 2 * space.xl, height / 2)} />
          <Text variant='figure' align='center'>
            {bookOf(t, grower)}
          </Text>
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexBasis: withText(140), maxWidth: '100%' },
  enlarged: { alignItems: 'center' },
});

export default GrowerCard;
