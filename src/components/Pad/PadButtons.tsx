import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { usePadStatus } from '../../hooks/usePad';
import { useSetting } from '../../hooks/useRecords';
import { isBusy, isLinked } from '../../store/padState';
import { Button, ButtonRow } from '../Controls/Button';
import { SystemSettingsButton } from '../Controls/SystemSettingsButton';

interface Props {
  onDone(): void;
}

/** It stays one button as its job changes, so that it keeps the keyboard's focus. */
function MainButton({ onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { findPad, releasePad } = useActions();
  const status = usePadStatus();
  const hasPad = useSetting('pad') !== null;
  if (isLinked(status)) return <Button label={t('pad.done')} testID="pad-done" onPress={onDone} />;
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
  const firstTry = t(hasPad ? 'pad.connect' : 'pad.find');
  const nextTry = t(status === 'choosing' ? 'pad.searchAgain' : 'common.tryAgain');
  return (
    <Button
      kind={status === 'choosing' ? 'secondary' : 'primary'}
      icon="bluetooth"
      label={status === 'idle' || status === 'standby' ? firstTry : nextTry}
      testID="pad-connect"
      onPress={findPad}
    />
  );
}

/** The way on from each state. */
export function PadButtons({ onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { releasePad, forgetPad } = useActions();
  const status = usePadStatus();
  const hasPad = useSetting('pad') !== null;
  return (
    <>
      <MainButton onDone={onDone} />
      {status === 'refused' && <SystemSettingsButton />}
      {hasPad && (
        <ButtonRow>
          {(isLinked(status) || status === 'lost') && (
            <Button
              kind="secondary"
              label={t(status === 'lost' ? 'pad.stopTrying' : 'pad.disconnect')}
              testID="pad-release"
              onPress={releasePad}
            />
          )}
          <Button kind="danger" label={t('pad.forget')} testID="pad-forget" onPress={forgetPad} />
        </ButtonRow>
      )}
    </>
  );
}
