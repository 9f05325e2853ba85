import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../Controls/LinkRow';
import { deferred } from '../Navigation/deferred';

const PrivacySheet = deferred(async () => (await import('./PrivacySheet')).PrivacySheet);

export function PrivacyRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="shield-check-outline"
        label={t('privacy.title')}
        testID="open-privacy"
        onPress={() => setOpen(true)}
      />
      {isOpen && <PrivacySheet onClose={() => setOpen(false)} />}
    </>
  );
}
