import {plantShowcase} from '../../dev/seed/showcase';
import {goOffline, openTeamChat} from '../support/journeys';
import {newPerson, newTeam} from '../support/people';
import {AT_WORK, picture, test} from './camera';

test('the demo’s caseload', async ({phoneOf}) => {
  test.slow();
  const team = await newTeam('jo', 'daniel', 'ruth');
  const [sian, kofi] = [await newPerson('Siân Bevan'), await newPerson('Kofi Asante')];
  await plantShowcase({
    ...team,
    sian,
    kofi,
    colleagues: [
      [team.daniel, 'slt'],
      [team.ruth, 'ot'],
    ],
  });

  const anita = await phoneOf(team.anita);
  await picture(anita, 'patients', /7 days: \d+ of \d+/, AT_WORK);
  await anita.fill({'Search by name': 'Nobody'});
  await picture(anita, 'patients-no-match', 'No patient has that name', AT_WORK);
  await anita.tap('Clear search', /^Martin O’Neill/);
  await picture(anita, 'program', 'Heel raises', AT_WORK);
  await anita.tap(/^Sit to stand/);
  await picture(anita, 'program-item', /^Pause$/, AT_WORK);
  await anita.tap('Change');
  await picture(anita, 'program-change', 'Changes count from today', AT_WORK);
  await anita.tap('Back', 'Back', 'Add exercise');
  await picture(anita, 'program-choose', 'Hallway walk', AT_WORK);
  await anita.tap(/^Heel raises/, 'Saturday', 'Sunday');
  await picture(anita, 'program-prescribe', 'No end date', AT_WORK);
  await anita.tap('Back', 'Back', 'Journal');
  await picture(anita, 'journal-7-days', 'Adherence', AT_WORK);
  await anita.tap('90 days');
  await picture(anita, 'journal-90-days', /^Mood: latest/, AT_WORK);
  await anita.tap(/^Mood chart/, 'Earlier');
  await picture(anita, 'journal-day', 'Close', AT_WORK);
  await anita.tap('Close', /^Showing/);
  await picture(anita, 'journal-filter', 'Show the logs of', AT_WORK);
  await anita.tap('All disciplines', 'Back', 'Library');
  await picture(anita, 'library', 'Hallway walk', AT_WORK);
  await anita.tap(/^Sit to stand/);
  await picture(anita, 'library-edit', '2 of 5', AT_WORK);
  await anita.tap('Delete exercise');
  await picture(anita, 'library-delete', 'They keep it', AT_WORK);
  await anita.tap('Cancel', 'Back', 'Messages');
  await picture(anita, 'messages', 'I can help with Thursday', AT_WORK);

  const martin = await phoneOf(team.martin);
  await picture(martin, 'today', 'Sit to stand');
  await martin.tap('See the whole week');
  await picture(martin, 'today-week', 'Monday');
  await martin.tap('Back', /^Sit to stand/);
  await martin.control(/^Enlarge/).waitFor();
  await picture(martin, 'today-exercise', 'Lean forward');
  await martin.tap(/^Sit to stand\.mp4/, 'Pause video');
  await picture(martin, 'today-exercise-video', 'From the start');
  await martin.tap(/^Enlarge/);
  await picture(martin, 'today-exercise-photo', 'Close');
  await martin.tap('Close', 'Back', 'Journal', '30 days');
  await picture(martin, 'journal-patient', 'Exercises done');
  await openTeamChat(martin);
  await picture(martin, 'messages-conversation', 'I can help with Thursday');
  await goOffline(martin);
  await picture(martin, 'today-offline', 'Sit to stand');
  await martin.tap('Messages');
  await picture(martin, 'messages-offline', 'I can help with Thursday');
  await goOffline(anita);
  await anita.tap(/^Kofi/);
  await picture(anita, 'program-never-opened-offline', 'No connection', AT_WORK);
  await anita.page.route(/Firestore/, () => {});
  await anita.change({offline: false});
  await anita.page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await picture(anita, 'program-loading', 'Program', AT_WORK);
});
