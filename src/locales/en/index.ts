export * from './common';
export * from './cropper';
export * from './notifications';
