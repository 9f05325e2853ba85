import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { usePadStatus } from '../../hooks/usePad';
import { useSetting } from '../../hooks/useRecords';
import { isBusy, isLinked } from '../../store/padState';
import { Button, ButtonRow } from '../Controls/Button';
import { SystemSettingsButton } from '../Controls/SystemSettingsButton';

/** The way on from each state. */
export function PadButtons({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { findPad, releasePad, forgetPad } = useActions();
  const status = usePadStatus();
  const hasPad = useSetting('pad') !== null;

  const release = (label: string): ReactElement => (
    <Button kind="secondary" label={label} testID="pad-release" onPress={releasePad} />
  );

  const firstTry = t(hasPad ? 'pad.connect' : 'pad.find');
  const nextTry = t(status === 'choosing' ? 'pad.searchAgain' : 'common.tryAgain');
  return (
    <>
      {status === 'refused' && <SystemSettingsButton />}
      {hasPad && (
        <ButtonRow>
          {isLinked(status) && release(t('pad.disconnect'))}
          {status === 'lost' && release(t('pad.stopTrying'))}
          <Button kind="danger" label={t('pad.forget')} testID="pad-forget" onPress={forgetPad} />
        </ButtonRow>
      )}
      {/* It stays one button as its job changes, so that the keyboard's focus stays too. */}
      {isBusy(status) ? (
        release(t('common.cancel'))
      ) : isLinked(status) ? (
        <Button label={t('pad.done')} testID="pad-done" onPress={onDone} />
      ) : (
        <Button
          kind={status === 'choosing' ? 'secondary' : 'primary'}
          icon="bluetooth"
          label={status === 'idle' || status === 'standby' ? firstTry : nextTry}
          testID="pad-connect"
          onPress={findPad}
        />
      )}
    </>
  );
}
