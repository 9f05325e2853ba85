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

  if (isBusy(status)) {
    return (
      <Button
        kind="secondary"
        label={t('common.cancel')}
        testID="pad-cancel"
        onPress={releasePad}
      />
    );
  }
  const forget = hasPad && (
    <Button kind="danger" label={t('pad.forget')} testID="pad-forget" onPress={forgetPad} />
  );
  if (isLinked(status)) {
    return (
      <>
        <ButtonRow>
          <Button
            kind="secondary"
            label={t('pad.disconnect')}
            testID="pad-disconnect"
            onPress={releasePad}
          />
          {forget}
        </ButtonRow>
        <Button label={t('pad.done')} testID="pad-done" onPress={onDone} />
      </>
    );
  }
  const firstTry = t(hasPad ? 'pad.connect' : 'pad.find');
  const nextTry = t(status === 'choosing' ? 'pad.searchAgain' : 'common.tryAgain');
  return (
    <>
      {status === 'refused' && <SystemSettingsButton />}
      {forget}
      <Button
        kind={status === 'choosing' ? 'secondary' : 'primary'}
        icon="bluetooth"
        label={status === 'idle' || status === 'standby' ? firstTry : nextTry}
        testID="pad-connect"
        onPress={findPad}
      />
    </>
  );
}
