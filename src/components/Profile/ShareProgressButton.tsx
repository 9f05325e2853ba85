import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../hooks/useStack';
import { Button } from '../Controls/Button';
import { Dialog } from '../Overlays/Dialog';
import type { ProfileDraft } from './useProfileDraft';

/** A card has the saved name and photo, so edits are asked about first. */
export function ShareProgressButton({ draft }: { draft: ProfileDraft }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [isAsking, setAsking] = useState(false);
  const openCard = (): void => stack.navigate('Share', { card: 'progress' });

  function saveAndShare(): Promise<void> {
    setAsking(false);
    return draft.save(openCard);
  }

  return (
    <>
      <Button
        icon="share-variant"
        label={t('profile.share')}
        testID="share-progress"
        onPress={draft.hasEdits ? () => setAsking(true) : openCard}
      />
      {isAsking && (
        <Dialog
          title={t('profile.saveFirst.title')}
          message={t('profile.saveFirst.message')}
          confirm={{ label: t('profile.saveFirst.confirm'), onPress: saveAndShare }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
