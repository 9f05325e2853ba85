import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useTextScale } from '../../contexts/TextScaleContext';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { useLive } from '../../hooks/useLive';
import { useIsPadCounting } from '../../hooks/usePad';
import { useSetting } from '../../hooks/useRecords';
import { stepBeltSpeed } from '../../rules/steps/belt';
import { METRES_PER } from '../../rules/steps/distance';
import { mayHaveSensor } from '../../store/state';
import { Card } from '../Layout/Card';
import { Stepper } from '../Controls/Stepper';
import { Type } from '../Text/Type';
import { SettingSwitch } from '../Settings/SettingSwitch';

const PART_WIDTH = 190;

function BeltSpeed(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const formats = useFormats();
  const [kmh, units] = [useSetting('beltKmh'), useSetting('units')];
  const stepped = (direction: 1 | -1): number => stepBeltSpeed(kmh, units, direction);
  return (
    <Stepper
      name={t('session.desk.beltSpeed')}
      testID="belt"
      canDecrease={stepped(-1) < kmh}
      canIncrease={stepped(1) > kmh}
      onStep={direction => updateSettings({ beltKmh: stepped(direction) })}
    >
      <Type variant="heading" testID="belt-speed" centred>
        {formats.distance(kmh * METRES_PER.km, 1)} {formats.speedUnit}
      </Type>
    </Stepper>
  );
}

/**
 * The switch that estimates steps from the belt's speed. Where there is a sensor it is "Phone on
 * desk", and turns into a question when that feels no steps.
 */
export function DeskPanel({ compact }: { compact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { gold } = useColors();
  const [isPadMode, isOn] = [useSetting('walkingPadMode'), useSetting('phoneOnDesk')];
  const isWalking = useAppState(state => state.data.timer.open?.isSeated === false);
  const hasPad = useIsPadCounting();
  const hasSensor = useAppState(mayHaveSensor);
  const isAsking = useLive(live => live.sensorIsStill) === true && !isOn;
  const part = { flexGrow: 1, flexShrink: 1, flexBasis: PART_WIDTH * useTextScale() };
  if (!isPadMode || !isWalking || hasPad) return null;

  const withSensor = isAsking ? 'asking' : 'withSensor';
  const words = hasSensor ? withSensor : 'noSensor';
  const look = [compact && styles.compact, isAsking && { borderColor: gold }];
  return (
    <Card style={[styles.panel, look]}>
      <View style={part}>
        <SettingSwitch
          setting="phoneOnDesk"
          label={t(`session.desk.${words}.label`)}
          detail={t(`session.desk.${words}.detail`)}
          testID="desk-switch"
        />
      </View>
      {isOn && (
        <View style={part}>
          <BeltSpeed />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    rowGap: 4,
    paddingVertical: 8,
  },
  compact: { paddingVertical: 2 },
});
