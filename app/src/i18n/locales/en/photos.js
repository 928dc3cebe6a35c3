export default {
  photos: 'Photos',
  numbered: 'Photo %{number}',
  camera: 'Camera',
  gallery: 'Gallery',
  take: 'Take the photo',
  remove: 'Remove this photo',
  counted: '%{value} of %{most} photos',
  notLoaded: 'This photo could not be loaded. Check your connection.',
  noCamera:
    'The camera cannot be used. Allow it in the phone’s settings, or choose from the gallery.',
};
