import { kebabCase } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../contexts/TextScaleContext';
import type { PlanChoice } from '../../hooks/usePlanChoice';
import { useSetting } from '../../hooks/useRecords';
import type { SessionType } from '../../model/session';
import { SESSION_TYPES } from '../../rules/session/plans';
import { radius } from '../../theme';
import { Tappable } from '../Controls/Tappable';
import { useCardStyle } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { TYPE_ICONS } from '../Session/typeIcons';
import { Icon } from '../Text/Icon';
import { Type, useFontSize } from '../Text/Type';

interface Props extends PlanChoice {
  compact: boolean;
}

function TypeTile({
  type,
  plan,
  chooseType,
  compact,
}: Props & { type: SessionType }): ReactElement {
  const { t } = useTranslation();
  const presets = useSetting('defaultDurations');
  const isChosen = type === plan.type;
  const width = useTextScale() > 1 ? styles.half : styles.quarter;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      testID={`type-${kebabCase(type)}`}
      onPress={() => chooseType(type)}
      style={[useCardStyle(isChosen), layout.centre, styles.tile, width, compact && styles.low]}
    >
      {!compact && <Icon name={TYPE_ICONS[type]} color={isChosen ? 'accent' : 'secondary'} />}
      <Type variant="heading" size={useFontSize('caption') + 1} centred>
        {t(`common.types.${type}`)}
      </Type>
      <Type variant="caption" size={useFontSize('label') + 1} centred>
        {type === 'endOfDay' ? t('timer.open') : t('common.minutes', { minutes: presets[type] })}
      </Type>
    </Tappable>
  );
}

export function TypeTiles(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('timer.choose')} style={[layout.tiles, styles.tiles]}>
      {SESSION_TYPES.map(type => (
        <TypeTile key={type} type={type} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 7 },
  tile: {
    flexGrow: 1,
    gap: 1,
    paddingVertical: 9,
    paddingHorizontal: 4,
    borderRadius: radius.button,
  },
  low: { gap: 0, paddingVertical: 6, borderRadius: radius.pill },
  quarter: { minWidth: '21%' },
  half: { minWidth: '47%', flexBasis: 0 },
});
