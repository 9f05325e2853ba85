export const cropper = {} as const;
