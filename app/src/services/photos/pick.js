import Problem from '@tea-grower/domain/Problem';
import { launchImageLibrary } from 'react-native-image-picker';
import { LONGEST_SIDE, QUALITY } from './size';

/** Lets the user choose up to `most` pictures from the gallery, and gives them shrunk. */
export const pickFromGallery = async (most) => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    quality: QUALITY,
    // Or an iPhone gives HEIC.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Problem('photo_failed');
  // Older Androids ignore the limit.
  return assets.slice(0, most).map(({ uri }) => decodeURI(uri.replace('file://', '')));
};

/** A phone has PhotoCamera instead. */
export const pickFromCamera = null;
