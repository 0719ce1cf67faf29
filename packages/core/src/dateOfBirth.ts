import {format} from 'date-fns';
import {z} from 'zod';
import {calendarDay} from './records';
import {compact} from './text';

const MONTHS = Array.from({length: 12}, (_, month) =>
  format(new Date(2000, month), 'MMMM').toUpperCase(),
);

// The calendar is furthest ahead at UTC+14, so nobody's today is refused.
const latestToday = () => new Date(Date.now() + 14 * 3_600_000).toISOString().slice(0, 10);

export const dateOfBirth = calendarDay
  .refine(day => day >= '1900', 'Check the year. It is before 1900.')
  .refine(day => day <= latestToday(), 'A date of birth cannot be in the future.');

function monthNumber(typed: string) {
  if (/^\d{1,2}$/.test(typed)) {
    return Number(typed);
  }
  return typed.length < 3 ? 0 : MONTHS.findIndex(month => month.startsWith(typed)) + 1;
}

const box = z.string().max(40, 'That is too long for a date.').transform(compact);

/** The form's three boxes. "3rd", "apr" and "1950" become 1950-04-03. */
export const dateOfBirthBoxes = z
  .object({day: box, month: box, year: box})
  .transform((boxes, context) => {
    const day = /^(\d{1,2})(ST|ND|RD|TH)?$/.exec(boxes.day)?.[1];
    const month = monthNumber(boxes.month);
    const refuse = (message: string) => {
      context.addIssue({code: 'custom', message});
      return z.NEVER;
    };
    if (!boxes.day || !boxes.month || !boxes.year) {
      return refuse('Enter the day, month and year of birth.');
    }
    if (!day) {
      return refuse('Enter the day as a number from 1 to 31.');
    }
    if (month < 1 || month > 12) {
      return refuse('Enter the month as a number from 1 to 12.');
    }
    if (!/^\d{4}$/.test(boxes.year)) {
      return refuse('Enter all four digits of the year, like 1950.');
    }
    return `${boxes.year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  })
  .pipe(dateOfBirth);
