import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords, useToday } from '../../hooks/useRecords';
import type { Session } from '../../model/session';
import { isDayOff } from '../../rules/streak/daysOff';
import { earlierDateCounted } from '../../rules/streak/prompts';
import { dayNumber } from '../../rules/time/calendar';
import { Type } from '../Text/Type';
import { useDayNames } from './useDayNames';

/** Says why the flame is grey after a completed session. */
export function CountedEarlierNote({ sessions }: { sessions: Session[] }): ReactElement | null {
  const { t } = useTranslation();
  const { relative } = useDayNames();
  const [data, today] = [useRecords(), useToday()];
  const date = earlierDateCounted(data, sessions, today);
  if (!date) return null;
  const todayIs = isDayOff(data.daysOff, dayNumber(today)) ? 'todayOff' : 'todayOpen';
  return (
    <Type variant="caption" color="onEmber" centred testID="counted-earlier">
      {t(`streak.countedEarlier.${todayIs}`, { day: relative(date) })}
    </Type>
  );
}
