import {addDays, logId} from '@rallykin/core';
import {CARED_FOR, entry, EPOCH, FILE, log, TODAY} from '../world';
import {NOBODY, NOW, sets, setsOnlyFlawless} from './attempts';

function logAt(author, me, fields = {}) {
  const record = log(me, {savedAt: NOW, ...fields});
  const id = logId(record.programItemId, record.date, author);
  return [`exerciseLogs/${id}`, {...record, id}];
}
setsOnlyFlawless('add to exerciseLogs', CARED_FOR, me => logAt(me, me, {date: TODAY}), [
  {pain: 11},
  {effort: -1},
  {pain: '4'},
  {setsDone: 0},
  {note: 'x'.repeat(501)},
  {savedAt: 1},
]);
sets('add a very old, unsure one to exerciseLogs', CARED_FOR, me =>
  logAt(me, me, {date: '2020-01-01', pain: null, effort: null}),
);
sets('add exerciseLogs for a day to come', NOBODY, me => logAt(me, me, {date: addDays(TODAY, 3)}));
sets('mark exerciseLogs as the other role', NOBODY, me =>
  logAt(me, me, {onBehalf: me === 'patient'}),
);
sets('write exerciseLogs in a relative’s name', ['family'], () => logAt('family', 'family'));
sets('take another’s id in exerciseLogs', ['patient'], me => logAt('patient', me, {date: TODAY}));
sets('add exerciseLogs for another team’s item', NOBODY, me =>
  logAt(me, me, {programItemId: 'elsewhere'}),
);
sets('add exerciseLogs to a closed team', NOBODY, me =>
  logAt(me, me, {programItemId: 'closed', teamId: 'closed'}),
);
sets('send the same edit of exerciseLogs again', ['patient'], () =>
  logAt('patient', 'patient', {undone: true}),
);
sets('put an older edit over exerciseLogs', NOBODY, () =>
  logAt('patient', 'patient', {editedAt: 1}),
);

const entryAt = (id, me, fields) => [
  `journalEntries/${id}`,
  entry(me, {id, photo: FILE, keyEpoch: EPOCH, savedAt: NOW, ...fields}),
];
setsOnlyFlawless('add to journalEntries', ['patient'], me => entryAt(`${me}_new`, me), [
  {mood: 0},
  {mood: 6},
  {text: 'x'.repeat(2001)},
  {authorId: 'nobody'},
  {teamId: 'closed'},
  {keyEpoch: EPOCH - 1},
]);
setsOnlyFlawless('edit one of journalEntries', ['patient'], me => entryAt('patient_entry', me), [
  {teamId: 'second'},
  {editedAt: 1},
]);
sets('take another’s id in journalEntries', NOBODY, me => entryAt('family_new', me));
