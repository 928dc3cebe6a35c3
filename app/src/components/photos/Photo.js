import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import Button from '../Button';
import Empty from '../Empty';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import usePhotoUri from './usePhotoUri';

const { colors, radius } = theme;

/** A thumbnail that opens large, where `onRemove` adds a button to take it away. */
const Photo = ({ url, label, onRemove }) => {
  const t = useT();
  const { uri, failed } = usePhotoUri(url);
  const [isOpen, setIsOpen] = useState(false);
  const remove = onRemove && (
    <Button
      variant='danger'
      icon='trash-can-outline'
      label={t('photos.remove')}
      onPress={onRemove}
    />
  );
  return (
    <>
      <Touchable label={label} onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        {uri && <Image source={{ uri }} resizeMethod='resize' style={styles.fill} aria-hidden />}
        {failed && <Icon name='image-off-outline' color='muted' />}
        {!uri && !failed && <ActivityIndicator color={colors.ink} aria-hidden />}
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)} footer={remove}>
        {uri ? (
          <Image source={{ uri }} resizeMode='contain' aria-label={label} style={styles.large} />
        ) : (
          <Empty loading={!failed} icon='image-off-outline' hint={t('photos.notLoaded')} />
        )}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.card,
  },
  fill: { width: '100%', height: '100%' },
  large: { width: '100%', aspectRatio: 1 },
});

export default Photo;
