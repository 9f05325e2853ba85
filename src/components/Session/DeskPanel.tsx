import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useTextScale } from '../../contexts/TextScaleContext';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useRecords';
import { stepBeltSpeed } from '../../rules/steps/belt';
import { METRES_PER } from '../../rules/steps/distance';
import { Card } from '../Layout/Card';
import { Stepper } from '../Controls/Stepper';
import { Type } from '../Text/Type';
import { SettingSwitch } from '../Settings/SettingSwitch';

const PART_WIDTH = 230;

function BeltSpeed(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const formats = useFormats();
  const [kmh, units] = [useSetting('beltKmh'), useSetting('units')];
  return (
    <Stepper
      name={t('session.desk.beltSpeed')}
      testID="belt"
      onStep={direction => updateSettings({ beltKmh: stepBeltSpeed(kmh, units, direction) })}
    >
      <Type variant="heading" testID="belt-speed" centred>
        {formats.distance(kmh * METRES_PER.km, 1)} {formats.speedUnit}
      </Type>
      <Type variant="label" centred>
        {t('session.desk.beltSpeed')}
      </Type>
    </Stepper>
  );
}

/** The "Phone on desk" switch. It turns into a question when the sensor feels no steps. */
export function DeskPanel({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation();
  const { gold } = useColors();
  const isOn = useSetting('phoneOnDesk');
  const sensorIsStill = useLive(live => live.sensorIsStill);
  const sensorWins = useLive(live => live.stepsOrigin === 'sensor');
  const whenOn = sensorWins ? 'overruled' : 'on';
  const whenOff = sensorIsStill ? 'asking' : 'off';
  const mode = isOn ? whenOn : whenOff;
  const part = { flexGrow: 1, flexShrink: 1, flexBasis: PART_WIDTH * useTextScale() };
  return (
    <Card
      style={[styles.panel, compact && styles.compact, mode === 'asking' && { borderColor: gold }]}
    >
      <View style={part}>
        <SettingSwitch
          setting="phoneOnDesk"
          label={t(mode === 'asking' ? 'session.desk.question' : 'session.desk.label')}
          detail={t(`session.desk.detail.${mode}`)}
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
  panel: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 4, paddingVertical: 8 },
  compact: { paddingVertical: 0 },
});
