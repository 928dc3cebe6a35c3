import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const { colors, radius } = theme;

export const ERASE = 'erase';

const GAP = 6;
const ROWS = ['123', '456', '789'].map((row) => [...row]).concat([['.', '0', ERASE]]);

// In a browser, a click would take the focus from the field that is being typed into.
const keepFocus = (event) => event.preventDefault();

/**
 * The scale's keypad. The phone's own would cover half the form, and has no "+" for a second
 * reading. Its keys are left out of the tab order, since whoever has a Tab key has digits too.
 */
const Keypad = ({ onKey, onSave }) => {
  const t = useT();
  const labels = {
    [ERASE]: t('weighing.erase'),
    '.': t('weighing.point'),
    '+': t('weighing.addReading'),
  };
  const keyFor = (key, style) => (
    <Touchable
      key={key}
      isKey
      label={labels[key]}
      tabIndex={-1}
      onPress={() => onKey(key)}
      style={[styles.key, style]}
      testID={`key-${key}`}
    >
      {key === ERASE ? (
        <Icon name='backspace-outline' />
      ) : (
        <Text variant='fixed' style={styles.digit}>
          {key}
        </Text>
      )}
    </Touchable>
  );
  return (
    <View style={styles.row} onMouseDown={keepFocus}>
      <View style={styles.digits}>
        {ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((key) => keyFor(key))}
          </View>
        ))}
      </View>
      <View style={styles.side}>
        {keyFor('+', styles.add)}
        <Touchable
          isKey
          isFinal
          onPress={onSave}
          style={[styles.key, styles.save]}
          testID='save-weighing'
        >
          <Icon name='check' color='ground' size={32} />
          <Text variant='fixed' color='ground' align='center' style={styles.saveLabel}>
            {t('common.save')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  digits: { flex: 7, gap: GAP },
  side: { flex: 3, gap: GAP },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    backgroundColor: colors.card,
    userSelect: 'none',
  },
  add: { backgroundColor: colors.band },
  save: { backgroundColor: colors.action },
  // Keys keep their size under large text, which would otherwise leave no room for the form.
  digit: { fontSize: 26, lineHeight: 39, fontWeight: 'bold' },
  saveLabel: { maxWidth: '100%', fontSize: 16, lineHeight: 24, fontWeight: 'bold' },
});

export default memo(Keypad);
