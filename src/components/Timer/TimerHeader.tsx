import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../Layout/layout';
import { LevelButton } from '../Level/LevelButton';
import { StreakButton } from '../Streak/StreakButton';

export function TimerHeader(): ReactElement {
  return (
    <View style={[layout.tiles, styles.header]}>
      <LevelButton />
      <StreakButton />
    </View>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center' } });
