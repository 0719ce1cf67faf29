import {addDays, weekdayOf} from './days';
import {NOT_ENDED, revision, type Revision, type Schedule} from './program';

export function revisionOn(item: Schedule, day: string): Revision | undefined {
  return item.effectiveFrom <= day
    ? item
    : item.earlier.filter(({effectiveFrom}) => effectiveFrom <= day).pop();
}

export function isDue(item: Schedule, day: string) {
  const inForce = revisionOn(item, day);
  return (
    inForce?.status === 'active' &&
    inForce.startDate <= day &&
    day <= (inForce.endDate ?? day) &&
    inForce.daysOfWeek.includes(weekdayOf(day))
  );
}

export function withEndedOn<Item extends Revision>(item: Item) {
  const endDate = item.endDate ?? NOT_ENDED;
  const isOver = item.status === 'ended' || endDate < item.effectiveFrom;
  return {...item, endedOn: isOver ? item.effectiveFrom : endDate};
}

/** A change acts from today. The days before keep the revision that they had. */
export function revise<Item extends Schedule>(
  item: Item,
  changes: Partial<Revision>,
  today: string,
) {
  const isNewDay = item.effectiveFrom < today;
  const effectiveFrom = isNewDay ? today : item.effectiveFrom;
  const earlier = isNewDay ? [...item.earlier, revision.parse(item)] : item.earlier;
  return withEndedOn({...item, ...changes, effectiveFrom, earlier});
}

/** The first day after today with anything due. */
export function nextDueDay(items: Schedule[], today: string): string | undefined {
  const firsts = items.flatMap(item => {
    const from = item.startDate > today ? item.startDate : addDays(today, 1);
    return (
      Array.from({length: 7}, (_, ahead) => addDays(from, ahead)).find(day => isDue(item, day)) ??
      []
    );
  });
  return firsts.sort()[0];
}

export const changeDays = (items: Schedule[]) =>
  new Set(items.flatMap(item => [...item.earlier, item].map(({effectiveFrom}) => effectiveFrom)));
