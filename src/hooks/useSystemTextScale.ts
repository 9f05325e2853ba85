import { useWindowDimensions } from 'react-native';

export const useSystemTextScale = (): number => useWindowDimensions().fontScale;
