import {addDays} from '@rallykin/core';
import {plant} from '../../dev/seed/admin';
import {today} from '../../dev/seed/history';
import {byPath, exerciseOf, itemOf} from '../../dev/seed/records';
import {sample} from '../../dev/seed/sealed';

export {today};

export const noonOn = day => Date.parse(`${day}T12:00Z`);

export const PDF = sample('Standing safely.pdf');
export const PHOTO = sample('Sit to stand.png');
export const VIDEO = sample('Sit to stand.mp4');

/** A daily "Sit to stand" from Anita, unless told otherwise. The patient joined when it began. */
export async function prescribed(
  team,
  {by = team.anita, daysAgo = 0, title = 'Sit to stand', ...fields} = {},
) {
  const start = addDays(today(), -daysAgo);
  const exercise = exerciseOf(by.id, {title});
  const item = itemOf(exercise, team.teamId, start, fields);
  await plant({
    ...byPath('exercises', [exercise]),
    ...byPath('programItems', [item]),
    ...(daysAgo && {
      [`teams/${team.teamId}`]: {patientJoinedAt: noonOn(start)},
    }),
  });
  return item;
}
