import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { ThemeColor } from '../../theme';
import { Gradient } from './Gradient';

const TONES = {
  accent: ['accentDeep', 'accent'],
  flame: ['flameBase', 'flameTip'],
  break: ['breakFill', 'break'],
  muted: ['faint', 'faint'],
} satisfies Record<string, ThemeColor[]>;

interface Props {
  fraction: number;
  tone?: keyof typeof TONES;
  height?: number;
}

/** Hidden from screen readers: its figures always stand beside it as text. */
export function ProgressBar({ fraction, tone = 'accent', height = 8 }: Props): ReactElement {
  const colors = useColors();
  const track = colors[tone === 'break' ? 'breakTrack' : 'border'];
  const shape = { height, borderRadius: height / 2 };
  return (
    <View aria-hidden style={[shape, { backgroundColor: track, alignSelf: 'stretch' }]}>
      {fraction > 0 && (
        <Gradient
          colors={TONES[tone].map(name => colors[name])}
          style={{ ...shape, minWidth: height, width: `${Math.min(1, fraction) * 100}%` }}
        />
      )}
    </View>
  );
}
