import { clamp } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emblem } from '../components/Art/Emblem';
import { StillFlame } from '../components/Art/StillFlame';
import { Button, RoundButton } from '../components/Controls/Button';
import { Chip } from '../components/Controls/Chip';
import { Trailhead } from '../components/Journey/Trailhead';
import { Card } from '../components/Layout/Card';
import { layout } from '../components/Layout/layout';
import { ProgressBar } from '../components/Graphics/ProgressBar';
import { Screen } from '../components/Layout/Screen';
import { deferred } from '../components/Navigation/deferred';
import { OverlayHost } from '../components/Overlays/OverlayHost';
import { Type } from '../components/Text/Type';
import { NumberSettingField } from '../components/Settings/NumberSettingField';
import { WalkingSettings } from '../components/Settings/WalkingSettings';
import { WorkdayPicker } from '../components/Settings/WorkdayPicker';
import { WorkHoursFields } from '../components/Settings/WorkHoursFields';
import { DaysOffSwitch } from '../components/Streak/DaysOffSwitch';
import { useActions } from '../contexts/StoreContext';
import { useIsSideways } from '../hooks/useIsSideways';
import type { SettingsForm } from '../hooks/useSettingsForm';
import { size, space } from '../theme';

const RestoreBackup = deferred(
  async () => (await import('../components/Settings/RestoreBackup')).RestoreBackup,
);

const STEPS = ['goal', 'work', 'walking'] as const;

/** Below this, the longer steps give their picture's room to their controls. */
const ROOMY_HEIGHT = 700;
/** What the first step needs beside its picture. */
const FIRST_STEP_HEIGHT = 490;

/** For someone who comes from another device. Its room is kept while its code loads. */
function RestoreChip(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.centre, { minHeight: size.target }]}>
      <RestoreBackup>
        {chooseFile => (
          <Chip
            icon="backup-restore"
            label={t('backup.restore')}
            testID="backup-restore"
            onPress={chooseFile}
          />
        )}
      </RestoreBackup>
    </View>
  );
}

function Steps(): ReactElement {
  const { t } = useTranslation();
  const { finishOnboarding } = useActions();
  const [index, setIndex] = useState(0);
  const form = useRef<SettingsForm>(null);
  const { height } = useWindowDimensions();
  const isSideways = useIsSideways();
  const artSize = Math.round(clamp(height / 8, 72, 128));
  const pictureHeight = Math.round(
    clamp(isSideways ? height / 3 : height - FIRST_STEP_HEIGHT, 80, 250),
  );
  const hasRoom = isSideways || height >= ROOMY_HEIGHT;
  const step = STEPS[index] ?? 'goal';
  const isLast = index === STEPS.length - 1;

  async function advance(): Promise<void> {
    if (form.current && !(await form.current.commit())) return;
    if (isLast) await finishOnboarding();
    else setIndex(index + 1);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.corner}>
        {index > 0 && (
          <RoundButton
            icon="arrow-left"
            label={t('common.back')}
            testID="back"
            onPress={() => setIndex(index - 1)}
          />
        )}
      </View>
      <View style={styles.progress}>
        <Type variant="label" centred>
          {t('onboarding.stepOf', { step: index + 1, steps: STEPS.length })}
        </Type>
        <ProgressBar fraction={(index + 1) / STEPS.length} height={5} />
      </View>
      <View style={styles.corner} />
    </View>
  );

  const welcome = (
    <View style={[layout.centre, styles.welcome]}>
      {step === 'goal' && <Trailhead height={pictureHeight} />}
      {step === 'work' && hasRoom && <StillFlame tier="blaze" lit size={artSize} />}
      {step === 'walking' && hasRoom && <Emblem level={1} size={artSize} />}
      <Type variant="display" role="heading" centred>
        {t(`onboarding.${step}.title`)}
      </Type>
      <Type color="secondary" centred>
        {t(`onboarding.${step}.message`)}
      </Type>
    </View>
  );

  return (
    <Screen
      key={step}
      header={header}
      lead={welcome}
      footer={
        <Button
          label={t(isLast ? 'onboarding.finish' : 'onboarding.next')}
          testID="onboarding-next"
          onPress={advance}
        />
      }
    >
      <Card style={{ gap: space.inset }}>
        {step === 'goal' && (
          <NumberSettingField
            ref={form}
            name="dailyStepGoal"
            testID="goal-input"
            onSubmit={advance}
          />
        )}
        {step === 'work' && (
          <>
            <WorkHoursFields ref={form} />
            <WorkdayPicker />
            <DaysOffSwitch />
          </>
        )}
        {step === 'walking' && <WalkingSettings />}
      </Card>
      {step === 'goal' && <RestoreChip />}
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  return (
    <OverlayHost>
      <Steps />
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingBottom: 0,
    gap: space.gutter,
  },
  corner: { width: size.target, height: size.target },
  progress: { flex: 1, gap: 6 },
  welcome: { flexGrow: 1, gap: 8, paddingBottom: 8 },
});
