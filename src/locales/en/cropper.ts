export const cropper = {
  title: 'Crop your photo',
  hint: 'Drag to move it, or use the arrow keys.',
  area: 'Photo position',
  zoom: 'Zoom',
  accept: 'Use photo',
} as const;
