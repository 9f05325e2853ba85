import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../contexts/StoreContext';
import { useFormats } from '../../hooks/useFormats';
import type { Badge } from '../../rules/badges/catalog';
import { targetOf } from '../../rules/badges/evaluate';
import { dayOf } from '../../rules/history/lookup';
import { dateOf } from '../../rules/time/calendar';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Type, useFontSize } from '../Text/Type';
import { badgeProgressText, badgeRule } from './badgeText';
import { Medal } from './Medal';

/** A badge's medal and title, with its progress or its unlock date. `full` adds its rule. */
export function BadgeStanding({ badge, full }: { badge: Badge; full?: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const zone = useAppState(state => state.region.zone);
  const target = useAppState(({ data, today }) => targetOf(badge, dayOf(data, today).goal));
  const { current = 0, unlockedAt = null } =
    useAppState(state => state.data.awards.badges.find(each => each.badgeId === badge.id)) ?? {};
  const titleSize = useFontSize(full ? 'title' : 'caption');
  const statusSize = useFontSize(full ? 'body' : 'label');
  const date = unlockedAt !== null && formats.date(dateOf({ at: unlockedAt, zone }), 'date');
  return (
    <>
      <Medal badge={badge} size={full ? 96 : 54} unlocked={Boolean(date)} />
      <Type variant={full ? 'title' : 'strong'} size={titleSize} centred style={{ flexGrow: 1 }}>
        {t(`badges.titles.${badge.id}`)}
      </Type>
      {full && <Type centred>{badgeRule(badge, formats)}</Type>}
      {!date && <ProgressBar fraction={current / target} height={full ? 8 : 5} />}
      <Type size={statusSize} color={date ? 'gold' : 'secondary'} centred>
        {date
          ? t('badges.unlockedOn', { date: date.replace(/ /g, '\u00a0') })
          : badgeProgressText(badge, current, target, formats)}
      </Type>
    </>
  );
}
