import {plant} from '../../dev/seed/admin';
import {say, uploadSample, wrapForTeam} from '../../dev/seed/sealed';
import {holdCall} from '../support/calls';
import {attach, opensPdf, openTeamChat, prepareToUpload, send} from '../support/journeys';
import {newTeam, withoutKey} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {PDF, prescribed} from '../support/program';

test('with the recovery code, a wiped phone gets its messages and library back', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  await say(team.martin, team.teamId, 'Said before the loss');
  const lost = await phoneOf(team.anita);
  await lost.tap('Library', 'New exercise');
  await lost.fill({Title: 'Sit to stand'});
  const code = await prepareToUpload(lost);
  await attach(lost, 'Document', PDF);
  await lost.tap('Save');
  await sees(lost, '1 file');
  await seesNo(lost, 'Pending');

  const phone = await phoneOf(withoutKey(team.anita));
  await phone.tap('Enter my recovery code');
  await phone.fill({'Recovery code': [...code].reverse().join('')});
  await phone.tap('Unlock');
  await sees(phone, 'That is not this account’s recovery code');
  await phone.fill({'Recovery code': code.toLowerCase().replace(/.{4}/g, '$& ')});
  await phone.tap('Unlock', 'Library', /^Sit to stand/);
  await opensPdf(phone, PDF);
  await phone.tap('Back');
  await openTeamChat(phone);
  await sees(phone, 'Said before the loss');
});

test('without it, a wiped phone can call, send, and open the team’s files after one teammate’s tap', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const {teamId} = team;
  const file = await uploadSample(team.anita, 'Standing safely.pdf', {teamIds: [teamId]});
  const item = await prescribed(team);
  await plant({[`programItems/${item.id}`]: await wrapForTeam(team.anita, teamId, [file])});
  await say(team.anita, teamId, 'Said before the loss');
  const anita = await phoneOf(team.anita);
  await anita.tap(
    /^Martin/,
    'Team',
    'Martin O’Neill',
    'The numbers match',
    'Back',
    'Team conversation',
  );

  const martin = await phoneOf(withoutKey(team.martin));
  await martin.tap('Use this phone instead', 'Yes, use this phone');
  await openTeamChat(martin);
  await sees(martin, 'Unreadable on this phone');
  await send(martin, 'From my new phone');
  await sees(anita, 'Martin has a new phone', 'From my new phone', 'Nobody else can read this yet');
  await anita.fill({Message: 'Welcome back'});
  await expect(anita.control('Send')).toBeDisabled();
  await anita.tap('I have checked', 'Send', 'Back');
  await sees(martin, 'Welcome back');

  await martin.tap('Back', 'Today', /^Sit to stand/);
  await sees(martin, 'Waiting for a teammate’s phone', 'Lean forward', 'Mark done');
  await anita.tap('Unlock for Martin');
  await opensPdf(martin, PDF);
  await martin.tap('Back');
  await holdCall(martin, anita);
});
