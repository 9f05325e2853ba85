import { useMemo } from 'react';
import { useAppState } from '../../contexts/StoreContext';
import type { Poster } from '../../format/posters/poster';
import { posterOf } from '../../format/posters/posterOf';
import { useFormats } from '../../hooks/useFormats';
import { type HistoryLoad, useHistory } from '../../hooks/useHistory';
import { useRecords, useToday } from '../../hooks/useRecords';
import { cardFacts, historyForCard } from '../../rules/sharing/cardFacts';
import type { CardRequest } from '../../rules/sharing/cardRequest';

/** The poster is null until its history is read, and stays so if there is nothing to show. */
export function usePoster(request: CardRequest): { load: HistoryLoad; poster: Poster | null } {
  const [data, today, formats] = [useRecords(), useToday(), useFormats()];
  const zone = useAppState(state => state.region.zone);
  const load = useHistory(historyForCard(data, request, { today, zone }));
  const isRead = load.status === 'ready';
  const poster = useMemo(() => {
    const facts = isRead ? cardFacts(data, request, { today, zone }) : null;
    return facts && posterOf(facts, formats);
  }, [isRead, data, request, today, zone, formats]);
  return { load, poster };
}
