import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useActions } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { usePadKmh, usePadStatus } from '../../hooks/usePad';
import { useSetting } from '../../hooks/useRecords';
import { METRES_PER } from '../../rules/steps/distance';
import { isBusy } from '../../store/padState';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Sheet } from '../Overlays/Sheet';
import { Icon } from '../Text/Icon';
import { Type } from '../Text/Type';
import { FoundDevices } from './FoundDevices';
import { PadButtons } from './PadButtons';
import { STATUS_LOOKS } from './statusLooks';

function Status(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const status = usePadStatus();
  const isRemembered = useSetting('pad') !== null;
  const words = status === 'idle' && isRemembered ? 'toChooseAgain' : status;
  const { icon, tint } = STATUS_LOOKS[status];
  const backgroundColor = status === 'connected' ? colors.track : colors.raised;
  return (
    <View aria-live="polite" style={layout.stack}>
      <View style={layout.row}>
        <View aria-hidden style={[layout.centre, styles.disc, { backgroundColor }]}>
          {isBusy(status) ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name={icon} size={24} color={tint} />
          )}
        </View>
        <Type variant="heading" testID="pad-state" style={layout.shrink}>
          {t(`pad.states.${words}.title`)}
        </Type>
      </View>
      <Type color="secondary">{t(`pad.states.${words}.detail`)}</Type>
    </View>
  );
}

function Speed(): ReactElement | null {
  const formats = useFormats();
  const kmh = usePadKmh();
  return kmh === null ? null : (
    <View accessible style={styles.speed}>
      <Type variant="figure" size={56} color="accent" testID="pad-speed">
        {formats.distance(kmh * METRES_PER.km, 1)}
      </Type>
      <Type variant="heading" color="secondary">
        {formats.speedUnit}
      </Type>
    </View>
  );
}

export function PadSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { preparePad } = useActions();
  const pad = useSetting('pad');
  useEffect(() => void preparePad(), [preparePad]);
  return (
    <Sheet label={t('pad.title')} title={t('pad.title')} onClose={onClose}>
      <Status />
      {pad && (
        <Card style={styles.pad}>
          <Type variant="label">{t('pad.yours')}</Type>
          <Type variant="strong" centred testID="pad-name">
            {pad.name || t('pad.title')}
          </Type>
          <Speed />
        </Card>
      )}
      <FoundDevices />
      <PadButtons onDone={onClose} />
      <Type variant="caption" centred>
        {t('pad.onlyReads')}
      </Type>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disc: { width: 44, height: 44, borderRadius: 22 },
  pad: { alignItems: 'center', gap: 2 },
  speed: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
