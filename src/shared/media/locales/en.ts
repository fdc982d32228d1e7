export const en = {
  addPhoto: 'Add photo',
  takePhoto: 'Take photo',
  chooseFromLibrary: 'Choose from library',
  openSettings: 'Open Settings',
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'Mortise needs the camera to photograph rooms, site work and defects. Allow it in Settings, or choose a photo that you already have.',
  },
  libraryDenied: {
    title: 'Photo access is off',
    message:
      'Mortise needs your photo library to attach the photos that you choose. Allow it in Settings.',
  },
  pickerFailed: 'The camera or photo library didn’t open. Try again.',
  copyFailed:
    'The photo couldn’t be saved. Free up some space on this phone and try again.',
  viewer: {
    title: 'Document',
    share: 'Share',
    pageCount_one: '{{count}} page',
    pageCount_other: '{{count}} pages',
    shareFailed:
      'The file couldn’t be shared. Check your connection and try again.',
    loadFailedTitle: 'This file didn’t load',
    loadFailedMessage: 'Check your connection and try again.',
    noPreview:
      'Your file is ready. Share it to open it in another app, or to send it to someone.',
  },
};
