import { useMemo, useState } from 'react';
import { getDateInZone, MINUTE_MS } from '../../functions/domain/time';
import {
  groupStartsByDate,
  listSlotStarts,
  VISIT_DURATIONS,
} from '../../functions/domain/visits/slots';
import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/**
 * The slot picker's state over `options`, which is undefined while loading. A chosen day or start
 * that `options` no longer offers falls back to the first free day and to no start.
 */
export const useSlotSelection = options => {
  const { timezone } = useCurrentUser();
  const now = useNow(MINUTE_MS);
  const [chosenDurationMin, setDurationMin] = useState(null);
  const [chosenDate, setDate] = useState(null);
  const [chosenStartAt, setStartAt] = useState(null);
  const durationMin = chosenDurationMin ?? options?.visit?.durationMin ?? VISIT_DURATIONS[0];

  const days = useMemo(() => {
    if (!options?.therapist) return [];
    const timeZone = options.therapist.timezone;
    const starts = listSlotStarts(options.freeIntervals, { durationMin, timeZone, now });
    const { visit } = options;
    const isChange = start => start !== visit?.startAt || durationMin !== visit.durationMin;
    return groupStartsByDate(starts.filter(isChange), timezone);
  }, [options, durationMin, now, timezone]);

  const day = days.find(({ date }) => date === chosenDate) ?? days[0];
  const startAt = day?.starts.includes(chosenStartAt) ? chosenStartAt : null;
  const today = getDateInZone(now, timezone);
  return { days, day, today, durationMin, startAt, setDurationMin, setDate, setStartAt };
};
