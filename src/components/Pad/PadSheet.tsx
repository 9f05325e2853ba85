import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePadStatus } from '../../hooks/usePad';
import { Sheet } from '../Overlays/Sheet';
import { Type } from '../Text/Type';

export function PadSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const status = usePadStatus();
  return (
    <Sheet label={t('pad.title')} title={t('pad.title')} onClose={onClose}>
      <Type variant="heading">{t(`pad.states.${status}.title`)}</Type>
      <Type color="secondary">{t(`pad.states.${status}.detail`)}</Type>
    </Sheet>
  );
}
