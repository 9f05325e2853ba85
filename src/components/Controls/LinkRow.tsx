import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size, type ThemeColor } from '../../theme';
import { Icon, type IconName } from '../Text/Icon';
import { layout } from '../Layout/layout';
import { Tappable, type TappableProps } from './Tappable';
import { Type } from '../Text/Type';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  detail?: string;
  tint?: ThemeColor;
}

export function LinkRow(props: Props): ReactElement {
  const { icon, label, detail, tint = 'accent', style, ...rest } = props;
  return (
    <Tappable style={[style, layout.row, { minHeight: size.target }]} {...rest}>
      <Icon name={icon} size={24} color={tint} />
      <View style={layout.fill}>
        <Type variant="strong">{label}</Type>
        {detail !== undefined && <Type variant="caption">{detail}</Type>}
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Tappable>
  );
}
