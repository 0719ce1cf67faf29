import {addDays} from '@rallykin/core';
import {addPatient, redeem} from '../../dev/seed/teams';
import {storedIn} from '../support/admin';
import {attach, goOffline, opensPdf, playsVideo, prepareToUpload} from '../support/journeys';
import {addToTeam, newPerson, newTeam, newTherapist} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {PDF, PHOTO, prescribed, today, VIDEO} from '../support/program';

test('a video prescribed before the patient joined plays for them, offline too, and for a later relative', async ({
  phoneOf,
}) => {
  const team = {anita: await newTherapist(), martin: await newPerson('Martin O’Neill')};
  const {teamId, code} = await addPatient(team.anita, team.martin.name);
  const anita = await phoneOf(team.anita);
  await anita.tap('Library', 'New exercise');
  await anita.fill({Title: 'Sit to stand'});
  await prepareToUpload(anita);
  await attach(anita, 'Video', VIDEO);
  await anita.tap('Save');
  await sees(anita, '1 file');
  await seesNo(anita, 'Pending');
  // Five taps from the library, with the defaults.
  await anita.tap('Patients', /^Martin/, 'Add exercise', /^Sit to stand/, 'Save');
  await sees(anita, '3 sets of 10 · Every day');
  await anita.kill();

  await redeem(team.martin, code);
  const martin = await phoneOf(team.martin);
  await martin.tap(/^Sit to stand/);
  await sees(martin, 'Waiting for a teammate’s phone');
  await anita.start();
  await sees(martin, 'Video.mp4');
  await anita.kill();

  const jo = await phoneOf(await addToTeam({...team, teamId}, 'jo'));
  await jo.tap(/^Sit to stand/);
  await playsVideo(jo);
  await goOffline(martin);
  await martin.tap(/^Sit to stand/);
  await playsVideo(martin);
});

test('each change to the program reaches the patient and family as one notice', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo', 'daniel');
  await prescribed(team, {daysAgo: 3});
  const [anita, martin, jo, daniel] = await Promise.all(
    ['anita', 'martin', 'jo', 'daniel'].map(key => phoneOf(team[key])),
  );
  const isTold = async (...words) => {
    await sees(martin, ...words);
    await martin.tap('Got it');
    await seesNo(martin, words[0]);
  };
  await isTold('Anita added “Sit to stand”');
  await daniel.tap(/^Martin/, /^Sit to stand/);
  await sees(daniel, 'From Anita Rao');
  await expect(daniel.control(/^(Change|Pause|Remove)$/)).toHaveCount(0);

  await anita.tap(/^Martin/, /^Sit to stand/, 'Change', 'More sets', 'Minutes', /^End: /);
  await anita.fill({Date: addDays(today(), 30)});
  await anita.tap('Save');
  await isTold(
    'Anita changed “Sit to stand”',
    'Now 4 sets of 10 minutes. It was 3 sets of 10. It ends on',
  );
  await anita.tap('Pause');
  await isTold('Anita paused');
  await expect(martin.control(/^Sit to stand/)).toBeHidden();
  await anita.tap('Resume');
  await isTold('Anita resumed');

  await anita.tap('Back', 'Back', 'Library', /^Sit to stand/);
  await sees(anita, '1 patient has this exercise');
  await anita.fill({Instructions: 'Use no hands.'});
  await anita.tap('Save');
  await isTold('The instructions have changed.');
  await sees(daniel, 'Use no hands.');
  await anita.tap('Patients', /^Martin/, /^Sit to stand/, 'Remove', 'Yes, remove');
  await isTold('Anita removed');

  await jo.tap('Program changes, 6 new', 'Mark all as read', 'Back');
  await expect(jo.control('Program changes')).toBeVisible();
  await anita.tap('Journal');
  await sees(anita, /^0 of 3$/);
  await expect(anita.page.getByTestId(`change:${today()}`).first()).toBeVisible();
});

test('an item that finished long ago is not read, and a recent one can be extended', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  await prescribed(team, {daysAgo: 20, endDate: addDays(today(), -5)});
  await prescribed(team, {title: 'Long over', daysAgo: 200, endDate: addDays(today(), -90)});
  const anita = await phoneOf(team.anita);
  await anita.tap(/^Martin/);
  await sees(anita, /^Finished/);
  await seesNo(anita, 'Long over');
  await anita.tap(/^Sit to stand/, 'Change', /^End: /);
  await anita.fill({Date: addDays(today(), 30)});
  await anita.tap('Save');
  await sees(anita, /^Until/);
});

test('a draft says that it is unsaved and can be discarded; one that was saved unconfirmed is not reused', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  await prescribed(team);
  const items = () => storedIn('programItems', 'teamId', '==', team.teamId);
  const anita = await phoneOf(team.anita);
  await anita.tap('Library', /^Sit to stand/);
  await anita.fill({Title: 'A slip'});
  await anita.tap('Back', /^Sit to stand/);
  await sees(anita, 'You did not save this last time');
  await anita.tap('Discard', 'Yes, discard');
  await expect(anita.field('Title')).toHaveValue('Sit to stand');
  await seesNo(anita, 'You did not save this last time');

  await anita.tap('Back', 'Patients', /^Martin/, 'Add exercise', /^Sit to stand/);
  // The phone dies once it has noted the attempt, before it can note the success.
  await anita.page.evaluate(() => {
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      return (key.includes('/drafts') && value === 'null') || setItem.call(this, key, value);
    };
  });
  await anita.tap('Save');
  await sees(anita, 'Added to the program');
  await anita.start();
  await anita.tap(/^Martin/);
  await expect(anita.control(/^Sit to stand/)).toHaveCount(2);
  await anita.tap('Add exercise', /^Sit to stand/, 'Save');
  await expect.poll(items).toHaveLength(3);
});

test('a sixth attachment is refused; deleting an exercise keeps only the files that an item uses', async ({
  teamOnPhones,
}) => {
  const {team, martin, anita} = await teamOnPhones();
  const storedFiles = async () => (await storedIn('files', 'ownerId', '==', team.anita.id)).length;
  await prescribed(team);
  await anita.tap('Library', /^Sit to stand/);
  await prepareToUpload(anita);
  await attach(anita, 'Document', PDF);
  await anita.tap('Save', 'New exercise');
  await anita.fill({Title: 'Five pictures'});
  for (let count = 0; count < 5; count++) {
    await attach(anita, 'Photo', PHOTO);
  }
  await sees(anita, 'An exercise can have up to five files');
  await expect(anita.control('Add a file')).toBeDisabled();
  await anita.tap('Save');
  await sees(anita, '5 files');
  await seesNo(anita, 'Pending');
  expect(await storedFiles()).toBe(6);

  await anita.fill({'Search exercises': 'STAND'});
  await seesNo(anita, 'Five pictures');
  await anita.tap(
    /^Sit to stand/,
    'Delete exercise',
    'Yes, delete',
    'Clear search',
    /^Five pictures/,
    'Delete exercise',
    'Yes, delete',
  );
  await sees(anita, 'Create your first exercise');
  await expect.poll(storedFiles).toBe(1);
  await martin.tap(/^Sit to stand/);
  await opensPdf(martin, PDF);
});
