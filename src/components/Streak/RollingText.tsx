import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountUp } from '../../hooks/useCountUp';
import { Type, useFontSize } from '../Text/Type';

function Roll({ from, to }: { from: string; to: string }): ReactElement {
  const travel = Math.round(useFontSize('title') * 1.3);
  const offset = useCountUp(from === to ? 0 : travel, 0);
  return (
    <View style={styles.window}>
      <Type variant="title" style={{ top: offset }}>
        {to}
      </Type>
      {offset > 0 && (
        <Type
          aria-hidden
          variant="title"
          style={[styles.leaving, { top: offset - travel, opacity: offset / travel }]}
        >
          {from}
        </Type>
      )}
    </View>
  );
}

/** New text rolls up from below, as on a counter. */
export function RollingText({ text }: { text: string }): ReactElement {
  const [roll, setRoll] = useState({ from: text, to: text });
  if (roll.to !== text) setRoll({ from: roll.to, to: text });
  return <Roll key={roll.to} {...roll} />;
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  leaving: { position: 'absolute' },
});
