import { useWindowDimensions } from 'react-native';

const TWO_COLUMNS_WIDTH = 640;
const ONE_COLUMN_HEIGHT = 500;

/** A phone on its side, or a window like one: too short for one column, and wide enough for two. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TWO_COLUMNS_WIDTH && height < ONE_COLUMN_HEIGHT;
}
