import {format, isThisYear, isToday, isYesterday} from 'date-fns';
import {addDays, counted} from '@rallykin/core';

export const clockTime = (instant: number) => format(instant, 'HH:mm');

/** "Today", "Yesterday", "2 March" or "2 March 2025". */
export function nearbyDay(instant: number) {
  if (isToday(instant)) {
    return 'Today';
  }
  if (isYesterday(instant)) {
    return 'Yesterday';
  }
  return format(instant, isThisYear(instant) ? 'd MMMM' : 'd MMMM yyyy');
}

export const timeOrDay = (instant: number) =>
  isToday(instant) ? clockTime(instant) : nearbyDay(instant);

export const weekdayAndDate = (instant: number) => format(instant, 'EEEE d MMMM');

export function lengthInWords(seconds: number) {
  if (seconds < 60) {
    return counted(seconds, 'second');
  }
  const minutes = Math.round(seconds / 60);
  return [
    minutes >= 60 && counted(Math.floor(minutes / 60), 'hour'),
    minutes % 60 > 0 && counted(minutes % 60, 'minute'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "04:12" or "1:04:12". */
export function stopwatch(seconds: number) {
  const hours = Math.floor(seconds / 3600);
  return (hours ? `${hours}:` : '') + new Date(seconds * 1000).toISOString().slice(14, 19);
}

export function greetingAt(instant: number) {
  const hour = new Date(instant).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Right to within a day in every zone, for a query that spans teams. */
export const aboutDaysAgo = (count: number) =>
  addDays(new Date().toISOString().slice(0, 10), -count);

export const phoneTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone || format(Date.now(), 'xxx');
