import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable, type TappableProps } from '../Controls/Tappable';
import { deferred } from '../Navigation/deferred';

const LevelsSheet = deferred(async () => (await import('./LevelsSheet')).LevelsSheet);

/** Makes its children a button for the sheet of all levels. */
export function OpensLevels(props: TappableProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable accessibilityHint={t('level.showAll')} onPress={() => setOpen(true)} {...props} />
      {isOpen && <LevelsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
