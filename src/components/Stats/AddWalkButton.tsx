import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useRecords';
import { firstMendableDate } from '../../rules/mending/problems';
import { Button } from '../Controls/Button';
import { deferred } from '../Navigation/deferred';

const AddWalkDialog = deferred(
  async () => (await import('../Mending/AddWalkDialog')).AddWalkDialog,
);

/** Offered only for a day to which a walk can be added. */
export function AddWalkButton({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      {firstMendableDate(today) <= date && date <= today && (
        <Button
          kind="secondary"
          icon="plus"
          label={t('mending.add')}
          testID="add-walk"
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && <AddWalkDialog date={date} onClose={() => setAdding(false)} />}
    </>
  );
}
