import {addDays, NOT_ENDED, revise} from '@rallykin/core';
import {exerciseOf} from '../../../dev/seed/records';
import {EPOCH, FILE, item, LAST_WEEK, STORED_ITEM, THERAPISTS, TODAY} from '../world';
import {NOBODY, NOW, sets, setsOnlyFlawless, updates} from './attempts';

const contentFlaws = [
  {title: ''},
  {title: 'x'.repeat(81)},
  {instructions: 'x'.repeat(4001)},
  {attachments: Array(6).fill(FILE), fileKeys: [...'abcdef']},
];
const exerciseAt = (id, me, fields) => [`exercises/${id}`, exerciseOf(me, {id, ...fields})];
setsOnlyFlawless(
  'add to exercises',
  [...THERAPISTS, 'removed', 'stranger'],
  me => exerciseAt(`${me}_new`, me, {instructions: 'é'.repeat(4000)}),
  [...contentFlaws, {ownerTherapistId: 'nobody'}],
);
sets('edit one of exercises', ['physio'], me => exerciseAt('physio_exercise', me));
sets('put an older edit over one of exercises', NOBODY, me =>
  exerciseAt('physio_exercise', me, {updatedAt: 1}),
);

const withFile = {attachments: [FILE], fileKeys: ['f'], keyEpoch: EPOCH};
const newItem = (me, id = `${me}_new`) => [
  `programItems/${id}`,
  item(me, {id, ...withFile, startDate: TODAY, effectiveFrom: TODAY, updatedAt: NOW}),
];
setsOnlyFlawless('add to programItems', THERAPISTS, newItem, [
  ...contentFlaws,
  {discipline: 'arts'},
  {therapistId: 'nobody'},
  {teamId: 'closed'},
  {keyEpoch: EPOCH - 1},
  {sets: 0},
  {sets: 21},
  {sets: 1.5},
  {reps: 101},
  {durationMin: 5},
  {reps: null},
  {reps: null, durationMin: 181},
  {daysOfWeek: []},
  {daysOfWeek: [7]},
  {startDate: LAST_WEEK},
  {startDate: LAST_WEEK, effectiveFrom: LAST_WEEK},
  {endDate: LAST_WEEK, endedOn: TODAY},
  {endDate: '2999-02-30', endedOn: '2999-02-30'},
  {endDate: '2999-02-20'},
  {endedOn: TODAY},
  {status: 'done'},
]);
sets('take another’s id in programItems', ['slt'], me => newItem(me, 'slt_new'));

const paused = {...revise(STORED_ITEM, {status: 'paused'}, TODAY), updatedAt: NOW};
setsOnlyFlawless('pause one of programItems', ['physio'], () => ['programItems/item', paused], [
  {therapistId: 'slt'},
  {discipline: 'slt'},
  {teamId: 'second'},
  {earlier: []},
  {effectiveFrom: addDays(TODAY, -3)},
  {effectiveFrom: addDays(TODAY, 3)},
  {effectiveFrom: LAST_WEEK, earlier: []},
  {...withFile, keyEpoch: EPOCH - 1},
]);
updates('programItems/item', {title: 'Renamed', ...withFile, updatedAt: NOW}, ['physio']);
updates('programItems/orphan', {title: 'Renamed', updatedAt: NOW}, NOBODY);
updates('programItems/orphan', {therapistId: 'physio', updatedAt: NOW}, NOBODY);
updates('programItems/closed', {title: 'Renamed', updatedAt: NOW}, NOBODY);
updates('programItems/ended', {status: 'active', endedOn: NOT_ENDED, updatedAt: NOW}, NOBODY);
