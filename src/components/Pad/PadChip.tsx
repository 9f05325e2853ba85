import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePadStatus } from '../../hooks/usePad';
import { Chip } from '../Controls/Chip';
import type { TappableProps } from '../Controls/Tappable';
import { deferred } from '../Navigation/deferred';
import { STATUS_LOOKS } from './statusLooks';

const PadSheet = deferred(async () => (await import('./PadSheet')).PadSheet);

interface Props extends Pick<TappableProps, 'testID' | 'style'> {
  /** Hides the chip, but not a sheet that it has opened. */
  isHidden?: boolean;
}

/** The pad's state in two or three words. It opens the pad's sheet. */
export function PadChip({ isHidden, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { chip, icon, tint } = STATUS_LOOKS[usePadStatus()];
  return (
    <>
      {!isHidden && (
        <Chip
          label={t(`timer.padChip.${chip}`)}
          icon={icon}
          tint={tint}
          testID="pad-open"
          onPress={() => setOpen(true)}
          {...rest}
        />
      )}
      {isOpen && <PadSheet onClose={() => setOpen(false)} />}
    </>
  );
}
