import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { PadChip } from './PadChip';

/** The pad's chip on a session's screen, for those who use a pad. */
export function PadStatusLine(): ReactElement {
  const usesNoPad = useAppState(({ data }) => data.settings.pad === null);
  return <PadChip isHidden={usesNoPad} testID="pad-status" style={styles.centred} />;
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center', flexShrink: 0 } });
