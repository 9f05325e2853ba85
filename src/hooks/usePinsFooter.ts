import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../contexts/TextScaleContext';

const ROOMY_HEIGHT = 340;

/** Whether buttons can stay at the bottom and still leave the content enough of the screen. */
export const usePinsFooter = (): boolean =>
  useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT;
