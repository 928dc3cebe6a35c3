import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import roomForWords from '../themes/roomForWords';
import Avatar from './Avatar';
import Icon from './Icon';
import SyncMark from './SyncMark';
import Text from './Text';
import Touchable from './Touchable';

const { colors, space } = theme;

/**
 * One record in a list. `avatar` is a name to take initials from; `figure` and `caption` stand at the
 * right; `badge` and `children` go under the title. `flush` drops the side padding, for a row inside
 * a padded screen. `trailing` is a control beside the row, outside its touch area.
 */
const Row = ({
  title,
  subtitle,
  avatar,
  icon,
  figure,
  caption,
  struck,
  badge,
  sync,
  onPress,
  flush,
  trailing,
  children,
  ...props
}) => {
  const Frame = onPress ? Touchable : View;
  return (
    <View style={styles.row} testID='row'>
      <Frame onPress={onPress} style={[styles.frame, !flush && styles.padded]} {...props}>
        {avatar || icon ? <Avatar name={avatar} icon={icon} /> : null}
        <View style={styles.body}>
          <View style={styles.columns}>
            <View style={roomForWords(title, 120)}>
              <Text variant='strong'>{title}</Text>
              {subtitle ? <Text color='muted'>{subtitle}</Text> : null}
            </View>
            {figure || caption ? (
              <View style={styles.figures}>
                <Text variant='heading' align='right' style={struck && styles.struck}>
                  {figure}
                </Text>
                {caption ? (
                  <Text variant='small' color='muted' align='right'>
                    {caption}
                  </Text>
                ) : null}
              </View>
            ) : null}
          </View>
          {badge}
          <SyncMark sync={sync} />
          {children}
        </View>
        {onPress && !figure && !trailing ? <Icon name='chevron-right' color='muted' /> : null}
      </Frame>
      {trailing && <View style={!flush && styles.trailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  padded: { paddingHorizontal: space.xl },
  body: { flex: 1, gap: space.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
  trailing: { paddingRight: space.sm },
});

export default Row;
