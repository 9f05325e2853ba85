import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '../Layout/Card';
import { Icon, type IconName } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable, type TappableProps } from './Tappable';
import { Type } from '../Text/Type';

interface Props extends TappableProps {
  icon: IconName;
  title: string;
  detail: string;
  selected: boolean;
}

/** One option of a radio group. */
export function ChoiceCard({ icon, title, detail, selected, style, ...rest }: Props): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      style={[useCardStyle(selected), styles.card, style]}
      {...rest}
    >
      <View style={styles.title}>
        <Icon name={icon} color={selected ? 'accent' : 'secondary'} />
        <Type variant="heading" style={layout.shrink}>
          {title}
        </Type>
      </View>
      <Type variant="caption">{detail}</Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingLeft: 14, paddingRight: 8, gap: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
