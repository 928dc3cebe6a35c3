import { MAX_PHOTOS } from '@tea-grower/domain/photos';
import Problem from '@tea-grower/domain/Problem';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { usePhotos } from '../../redux/hooks';
import { pickFromCamera, pickFromGallery } from '../../services/photos/pick';
import theme from '../../themes';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CameraSheet from '../photos/CameraSheet';
import PhotoStrip from '../photos/PhotoStrip';
import Text from '../Text';
import FieldMessage from './FieldMessage';
import { useFormScope } from './FormScope';
import useField from './useField';

/** A `photoUrls` field. Each photo is on this device's disk before it shows, and is sent with its record. */
const PhotosField = ({ name = 'photoUrls', label: given, optional }) => {
  const t = useT();
  const photos = usePhotos();
  const { getValues } = useFormScope();
  const { value, onChange, error } = useField(name);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const urls = value ?? [];
  const room = MAX_PHOTOS - urls.length;
  const label = given ?? t('photos.photos');

  const add = async (pictures) => {
    for (const picture of pictures) {
      const url = await photos
        .add(picture)
        .catch(() => Promise.reject(new Problem('storage_full')));
      onChange([...(getValues(name) ?? []), url].slice(0, MAX_PHOTOS));
    }
  };

  return (
    <View style={styles.field}>
      <Text variant='small' color={error ? 'error' : 'muted'}>
        {optional ? t('shared.form.optional', { label }) : label}
      </Text>
      <PhotoStrip urls={urls} onRemove={(url) => onChange(urls.filter((kept) => kept !== url))} />
      <ButtonRow>
        <Button
          variant='outlined'
          icon='camera-outline'
          label={t('photos.camera')}
          disabled={room === 0}
          onPress={() => (pickFromCamera ? pickFromCamera().then(add) : setIsCameraOpen(true))}
        />
        <Button
          variant='outlined'
          icon='image-outline'
          label={t('photos.gallery')}
          disabled={room === 0}
          onPress={() => pickFromGallery(room).then(add)}
        />
      </ButtonRow>
      <FieldMessage
        error={error}
        hint={t('photos.counted', { value: urls.length, most: MAX_PHOTOS })}
      />
      {isCameraOpen && (
        <CameraSheet onTaken={(picture) => add([picture])} onClose={() => setIsCameraOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: theme.space.sm },
});

export default PhotosField;
