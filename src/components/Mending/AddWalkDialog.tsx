import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { type TypedWalk, walkForm } from '../../forms/mending';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addedWalk, type WalkEntry } from '../../rules/mending/addedWalk';
import { likelyStart } from '../../rules/mending/likelyStart';
import { firstMendableDate } from '../../rules/mending/problems';
import { addDays } from '../../rules/time/calendar';
import { Field } from '../Controls/Field';
import { FieldPair } from '../Controls/FieldPair';
import { Pager } from '../Controls/Pager';
import { Type } from '../Text/Type';
import { LabelField } from '../Timer/LabelField';
import { FigureFields } from './FigureFields';
import { MendDialog } from './MendDialog';
import { OfferingField } from './OfferingField';
import { usePreview, useThisMinute } from './usePreview';
import { XpPreview } from './XpPreview';

const USUAL_MINUTES = 30;

interface Props {
  /** The day that it opens on. */
  date: string;
  onClose(): void;
}

/** It opens with a walk that can be saved as it is. */
export function AddWalkDialog({ date: firstChoice, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { addWalk } = useActions();
  const [formats, today, now] = [useFormats(), useToday(), useThisMinute()];
  const data = useAppState(state => state.data);
  const uses24HourClock = useAppState(state => state.region.uses24HourClock);
  const [date, setDate] = useState(firstChoice);

  const schema = walkForm(formats, uses24HourClock);
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    defaultValues: { minutes: `${USUAL_MINUTES}`, steps: '', distanceM: '', label: '' },
  });
  const text = useWatch({ control });
  const walk = schema.safeParse(text).data;
  const offeredStart = likelyStart(data, date, walk?.minutes ?? USUAL_MINUTES, now);
  const entryOf = (typed: TypedWalk): WalkEntry => ({
    ...typed,
    date,
    startTime: typed.startTime ?? offeredStart,
  });
  const draft = walk ? addedWalk('draft', entryOf(walk), data.settings, now.zone) : null;
  const preview = usePreview(date, draft);

  const submit = handleSubmit(typed => {
    if (!preview.foresight) return;
    void addWalk(entryOf(typed));
    onClose();
  });
  const save = (): void => void submit();
  const shared = { control, selectTextOnFocus: true, onSubmitEditing: save };

  return (
    <MendDialog
      title={t('mending.add')}
      saveLabel={t('mending.addConfirm')}
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      onSave={save}
      onClose={onClose}
    >
      <Pager
        title={date === today ? t('common.today') : formats.date(date, 'day')}
        unit="day"
        hasPrevious={date > firstMendableDate(today)}
        hasNext={date < today}
        onPage={by => setDate(addDays(date, by))}
        testID="walk-day"
      />
      <FieldPair>
        <OfferingField
          {...shared}
          name="startTime"
          label={t('mending.start')}
          offered={formats.timeOfDay(offeredStart)}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          testID="start-input"
        />
        <Field
          {...shared}
          name="minutes"
          label={t('mending.minutes')}
          inputMode="numeric"
          testID="minutes-input"
        />
      </FieldPair>
      <FigureFields
        control={control}
        followed={preview.foresight?.session ?? draft}
        onSubmit={save}
      />
      <Type variant="caption">{t('mending.optional')}</Type>
      <XpPreview preview={preview} />
      <LabelField {...shared} name="label" />
    </MendDialog>
  );
}
