import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import BackCamera from '../camera/BackCamera';
import { QUALITY, shrunk } from './size';

/** The back camera's picture. Its ref has `take()`, which gives a shrunk photo. See BackCamera. */
const PhotoCamera = ({ ref, ...props }) => {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({
    take: async () => {
      const photo = await output.capturePhoto({}, {});
      // A photo holds the camera's buffer until it is disposed of.
      const image = await photo.toImageAsync().finally(() => photo.dispose());
      const { width, height } = shrunk(image);
      const small = await image.resizeAsync(width, height);
      return small.saveToTemporaryFileAsync('jpg', QUALITY * 100);
    },
  }));
  return <BackCamera output={output} {...props} />;
};

export default PhotoCamera;
