import { MAX_STARS } from '@tea-grower/domain/records/ratings';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useT } from '../../i18n';

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** A rating to read, or with `onChange`, to give. */
const Stars = ({ value, onChange }) => {
  const t = useT();
  const star = (count, size) => (
    <Icon key={count} name={count <= value ? 'star' : 'star-outline'} color='waiting' size={size} />
  );
  if (!onChange) {
    return (
      <View
        accessible
        role='img'
        aria-label={t('providers.stars', { count: value })}
        style={styles.stars}
      >
        {COUNTS.map((count) => star(count))}
      </View>
    );
  }
  return (
    <View role='radiogroup' aria-label={t('providers.rate')} style={styles.stars}>
      {COUNTS.map((count) => (
        <Touchable
          key={count}
          role='radio'
          aria-checked={count === value}
          label={t('providers.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          {star(count, 40)}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default Stars;
