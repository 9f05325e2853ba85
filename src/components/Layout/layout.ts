import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  stack: { gap: space.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.tight,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  centre: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  untouchable: { pointerEvents: 'none' },
});
