import {dayFrom, type ProgramItem} from '@rallykin/core';

/** Whatever is out of the ordinary about an item. */
export function itemNotes({status, startDate, endDate, therapistId}: ProgramItem, today: string) {
  return [
    status === 'ended' && 'Removed',
    status === 'paused' && 'Paused',
    startDate > today && `Starts ${dayFrom(today, startDate)}`,
    endDate !== null && `${endDate < today ? 'Finished' : 'Until'} ${dayFrom(today, endDate)}`,
    therapistId === null && 'No therapist at the moment',
  ].filter(note => note !== false);
}
