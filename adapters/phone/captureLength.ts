import { PixelRatio } from 'react-native';

/** On iOS, view-shot takes the image's size in points. */
export const captureLength = (pixels: number): number => pixels / PixelRatio.get();
