import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../contexts/StoreContext';
import type { FoundDevice } from '../../services/PadRadio';
import { LinkRow } from '../Controls/LinkRow';
import { Card } from '../Layout/Card';
import { Type } from '../Text/Type';

function Group({ title, devices }: { title: string; devices: FoundDevice[] }): ReactElement | null {
  const { t } = useTranslation();
  const { connectPad } = useActions();
  return devices.length === 0 ? null : (
    <Card style={{ gap: 0 }}>
      <Type variant="label" role="heading">
        {title}
      </Type>
      {devices.map(device => (
        <LinkRow
          key={device.id}
          icon={device.looksLikePad ? 'walk' : 'bluetooth'}
          tint={device.looksLikePad ? 'accent' : 'secondary'}
          label={device.name || t('pad.title')}
          testID="pad-found"
          onPress={() => connectPad(device)}
        />
      ))}
    </Card>
  );
}

/** What a phone's search has found. A browser shows a chooser of its own. */
export function FoundDevices(): ReactElement {
  const { t } = useTranslation();
  const found = useAppState(state => state.pad.found);
  const [pads, others] = partition(found, device => device.looksLikePad);
  return (
    <>
      <Group title={t('pad.foundPads')} devices={pads} />
      <Group title={t('pad.foundOthers')} devices={others} />
    </>
  );
}
