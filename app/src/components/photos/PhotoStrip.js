import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import Photo from './Photo';

/** A record's photos as thumbnails that open large. `onRemove(url)` lets each be taken away. */
const PhotoStrip = ({ urls, onRemove }) => {
  const t = useT();
  if (urls.length === 0) return null;
  return (
    <View style={styles.strip}>
      {[...new Set(urls)].map((url, index) => (
        <Photo
          key={url}
          url={url}
          label={t('photos.numbered', { number: index + 1 })}
          onRemove={onRemove && (() => onRemove(url))}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
});

export default PhotoStrip;
