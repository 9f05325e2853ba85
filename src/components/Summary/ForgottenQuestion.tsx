import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../contexts/StoreContext';
import { QuestionCard } from './QuestionCard';

/** A session that ran to its cap wins nothing until this is answered, or the Summary is closed. */
export function ForgottenQuestion({ onEdit }: { onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const { keepWholeSession } = useActions();
  return (
    <QuestionCard
      title={t('summary.forgotten.title')}
      detail={t('summary.forgotten.detail')}
      yes={{ label: t('summary.forgotten.yes'), testID: 'stopped-earlier', onPress: onEdit }}
      no={{
        label: t('summary.forgotten.no'),
        testID: 'keep-whole-session',
        onPress: keepWholeSession,
      }}
    />
  );
}
