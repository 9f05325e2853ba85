import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { sessionName } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { Type, type TypeProps } from '../Text/Type';

export function SessionTitle(): ReactElement {
  const { t } = useTranslation();
  const plannedMin = useAppState(state => state.data.timer.open?.plannedMin);
  const name = useAppState(({ data: { timer } }) => timer.open && sessionName(timer.open));
  return (
    <Type variant="label" role="heading" centred>
      {plannedMin ? `${name} · ${t('common.minutes', { minutes: plannedMin })}` : name}
    </Type>
  );
}

export function EndTime(props: TypeProps): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const end = useAppState(state => state.timerStatus?.endsAt ?? null);
  const isOpenEnded = useAppState(state => state.data.timer.open?.plannedMin === null);
  return (
    <Type color="secondary" centred {...props} {...(end === null && { color: 'gold' })}>
      {end === null
        ? t('session.paused')
        : t(isOpenEnded ? 'session.stopsAt' : 'session.endsAt', { time: time(end) })}
    </Type>
  );
}
