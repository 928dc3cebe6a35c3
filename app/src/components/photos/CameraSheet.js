import Problem from '@tea-grower/domain/Problem';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import PhotoCamera from '../../services/photos/PhotoCamera';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';

/** The viewfinder, for one photo. It closes before any failure is told, which it would cover. */
const CameraSheet = ({ onTaken, onClose }) => {
  const t = useT();
  const camera = useRef();
  const [state, setState] = useState('starting');
  const isBroken = state === 'denied' || state === 'missing';

  const take = async () => {
    try {
      await onTaken(
        await camera.current.take().catch(() => Promise.reject(new Problem('photo_failed'))),
      );
    } finally {
      onClose();
    }
  };

  return (
    <Sheet
      title={t('photos.camera')}
      onClose={onClose}
      footer={
        !isBroken && (
          <Button
            icon='camera'
            label={t('photos.take')}
            disabled={state !== 'looking'}
            onPress={take}
          />
        )
      }
    >
      {isBroken ? (
        <Notice tone='error' message={t('photos.noCamera')} />
      ) : (
        <PhotoCamera ref={camera} onState={setState} style={styles.picture} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 3 / 4 },
});

export default CameraSheet;
