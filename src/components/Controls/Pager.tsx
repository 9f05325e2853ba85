import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodUnit } from '../../rules/history/periods';
import { RoundButton } from './Button';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

interface Props {
  title: string;
  unit: PeriodUnit;
  hasPrevious: boolean;
  hasNext: boolean;
  onPage(by: 1 | -1): void;
  /** The arrows get this with "-previous" and "-next". */
  testID: string;
}

export function Pager({ title, unit, hasPrevious, hasNext, onPage, testID }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <RoundButton
        repeats
        icon="chevron-left"
        label={t(`common.previous.${unit}`)}
        testID={`${testID}-previous`}
        disabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      <Type
        variant="strong"
        aria-live="polite"
        testID={`${testID}-title`}
        centred
        style={layout.fill}
      >
        {title}
      </Type>
      <RoundButton
        repeats
        icon="chevron-right"
        label={t(`common.next.${unit}`)}
        testID={`${testID}-next`}
        disabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flexDirection: 'row', alignItems: 'center' } });
