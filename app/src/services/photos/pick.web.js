import Problem from '@tea-grower/domain/Problem';
import { QUALITY, shrunk } from './size';

const chooseFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), attributes, {
      type: 'file',
      accept: 'image/*',
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });

const shrink = async (file) => {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Problem('photo_not_image');
  });
  const { width, height } = shrunk(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  // JPEG would turn what is transparent black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
};

const pick = async (most, attributes) => {
  const pictures = [];
  for (const file of (await chooseFiles(attributes)).slice(0, most)) {
    pictures.push(await shrink(file));
  }
  return pictures;
};

export const pickFromGallery = (most) => pick(most, { multiple: most > 1 });

/** A browser opens the phone's own camera app. */
export const pickFromCamera = () => pick(1, { capture: 'environment' });
