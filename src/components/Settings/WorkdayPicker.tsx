import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useLargeText } from '../../contexts/TextScaleContext';
import { useFormats } from '../../hooks/useFormats';
import { useSetting } from '../../hooks/useRecords';
import { radius, size } from '../../theme';
import { useCardStyle } from '../Layout/Card';
import { Icon } from '../Text/Icon';
import { Tappable } from '../Controls/Tappable';
import { Type } from '../Text/Type';
import { Warning } from '../Feedback/Warning';

interface DayProps {
  weekday: number;
  checked: boolean;
  onPress(): void;
}

function Workday({ weekday, checked, onPress }: DayProps): ReactElement {
  const formats = useFormats();
  const minWidth = useLargeText() ? '31%' : '22.8%';
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={formats.weekday(weekday, 'long')}
      testID={`workday-${weekday}`}
      onPress={onPress}
      style={[useCardStyle(checked), styles.day, { minWidth }]}
    >
      {checked && (
        <View style={styles.tick}>
          <Icon name="check" size={12} color="accent" />
        </View>
      )}
      <Type variant="strong" color={checked ? 'text' : 'secondary'}>
        {formats.weekday(weekday, 'short')}
      </Type>
    </Tappable>
  );
}

export function WorkdayPicker(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const workDays = useSetting('workDays');
  const [wasRefused, setRefused] = useState(false);

  function toggle(weekday: number): void {
    const toggled = xor(workDays, [weekday]).sort();
    setRefused(toggled.length === 0);
    if (toggled.length > 0) void updateSettings({ workDays: toggled });
  }

  return (
    <View role="group" aria-label={t('settings.workDays')} style={styles.group}>
      <Type variant="label">{t('settings.workDays')}</Type>
      <View style={styles.days}>
        {useFormats().week.map(weekday => (
          <Workday
            key={weekday}
            weekday={weekday}
            checked={workDays.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
      {wasRefused && <Warning text={t('forms.oneWorkday')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
    padding: 4,
    borderRadius: radius.pill,
  },
  tick: { position: 'absolute', top: 3, right: 5 },
});
