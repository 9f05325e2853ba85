/** On Android, view-shot takes the image's size in pixels. */
export const captureLength = (pixels: number): number => pixels;
