import {attach, openTeamChat, pick, send} from '../support/journeys';
import {newTeam} from '../support/people';
import {PDF, PHOTO, prescribed} from '../support/program';
import {AT_WORK, picture, test} from './camera';

test('a first exercise, logged', async ({phoneOf}) => {
  const team = await newTeam('jo');
  const phone = await phoneOf(team.martin);
  await picture(phone, 'today-empty', 'No exercises yet');
  await prescribed(team);
  await picture(phone, 'today-notice', 'Got it');
  await phone.tap(/^Program changes/);
  await picture(phone, 'today-notices', 'Mark all as read');
  await phone.tap('Mark all as read', 'Back', /^Sit to stand/, 'Mark done');
  await picture(phone, 'log-1-amount', 'How much was done?');
  await phone.tap('Next');
  await picture(phone, 'log-2-effort', 'How much effort?');
  await phone.tap('6, Medium', 'Next', '4, Medium');
  await picture(phone, 'log-3-pain', 'How much pain?');
  await phone.tap('Next');
  await picture(phone, 'log-4-note', 'Anything to add?');
  await phone.tap('Save', 'Journal', 'Add an entry', 'Good');
  await phone.text('Well done').waitFor({state: 'hidden'});
  await picture(phone, 'journal-entry', 'How do you feel?');
  await phone.fill({'Your words (optional)': 'Made my own cup of tea.'});
  await phone.tap('Back', 'Add an entry');
  await picture(phone, 'journal-entry-draft', 'You did not save this last time');
  await attach(phone, 'Photo', PHOTO);
  await phone.page.route(/:commit/, () => {});
  await phone.tap('Save');
  await phone.text('Entry saved').waitFor({state: 'hidden'});
  await picture(phone, 'journal-one-point', 'Pain and effort');
  await picture(phone, 'journal-pending', 'Cancel sending');
  await phone.tap('Profile', 'Sign out');
  await picture(phone, 'profile-sign-out-unsent', 'not sent yet');
  await picture(await phoneOf(team.jo), 'today-family', '1 of 1');
});

test('a first library', async ({phoneOf}) => {
  const team = await newTeam();
  const phone = await phoneOf(team.anita);
  await phone.tap('Library');
  await picture(phone, 'library-empty', 'Create your first exercise', AT_WORK);
  await phone.tap('New exercise');
  await picture(phone, 'library-new', 'Up to 50 MB each', AT_WORK);
  await phone.tap('Add a file');
  await picture(phone, 'library-recovery-first', 'First save your recovery code', AT_WORK);
  await phone.tap('Cancel', 'Back', 'Patients', /^Martin/, 'Team', /^Anita Rao/, 'Leave this team');
  await picture(phone, 'team-leave', 'Keep my exercises running', AT_WORK);
  await phone.tap('Cancel', 'Back');
  await team.martin.auth.currentUser.delete();
  await picture(phone, 'team-patient-left', 'Patient left', AT_WORK);
  await phone.page.clock.setSystemTime(Date.now() + 40 * 24 * 3_600_000);
  await phone.start();
  await picture(phone, 'patients-earlier', 'Show 1 earlier patient', AT_WORK);
});

test('sending', async ({phoneOf}) => {
  const phone = await phoneOf((await newTeam('jo')).martin);
  await phone.tap('Messages', 'New message');
  await picture(phone, 'messages-new', 'Write to one person');
  await phone.tap('Cancel');
  await openTeamChat(phone);
  await attach(phone, 'Photo', PHOTO);
  await send(phone, 'Like this?');
  await picture(phone, 'messages-photo', /^Sent/);
  await phone.tap('Add a file');
  await pick(phone, 'Document', {
    name: 'Notes.docx',
    mimeType: 'application/msword',
    buffer: Buffer.from('x'),
  });
  await picture(phone, 'messages-file-refused', 'cannot be used');
  await pick(phone, 'Document', PDF);
  await phone.control(/^Remove Standing/).waitFor();
  await phone.change({offline: true});
  await picture(phone, 'messages-draft-offline', 'Your draft is kept');
  await phone.page.route(/:commit/, route => route.abort());
  await phone.change({offline: false});
  await phone.tap('Send');
  await picture(phone, 'messages-failed', 'Cancel sending');
});
