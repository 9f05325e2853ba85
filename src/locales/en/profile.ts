export const profile = {
  name: 'Display name',
  saved: 'Saved',
  lifetime: 'All time',
  sessions: 'Sessions',
  share: 'Share progress',
  saveFirst: {
    title: 'Save your changes first?',
    message: 'Cards use the name and photo that you have saved.',
    confirm: 'Save and share',
  },
  photo: {
    add: 'Add a photo',
    change: 'Change your photo',
    title: 'Your photo',
    camera: 'Take a photo',
    library: 'Choose from library',
    remove: 'Remove photo',
    failed: "Couldn't use that photo. Try another.",
    refused: {
      camera: {
        title: 'Camera access is off',
        message: 'To take a photo, open system settings and allow Ambledoro to use the camera.',
      },
      library: {
        title: 'Photo access is off',
        message: 'To choose a photo, open system settings and allow Ambledoro to see your photos.',
      },
    },
  },
} as const;
