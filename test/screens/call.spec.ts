import {admin} from '../support/admin';
import {callTheTeam, rowOf} from '../support/calls';
import {EVERYONE_ELSE, newTeam} from '../support/people';
import {picture, test} from './camera';

/** Puts someone who has no phone here into the team's live call. */
async function appear({teamId}, person, state = 'joined') {
  const row = await rowOf(person, teamId);
  const now = new Date();
  // Seen an hour from now, so that they stay however long the pictures take.
  const times = {enteredAt: now, joinedAt: now, seenAt: new Date(Date.now() + 3_600_000)};
  await row.set({v: 1, userId: person.id, state, instance: person.id, offeredTo: [], ...times});
}

async function pose(phone, person, changes) {
  await phone.page.waitForFunction(
    id => window.device.parts.loopback.media.get().peers[id],
    person.id,
  );
  await phone.page.evaluate(
    posed => window.device.parts.loopback.pose(...posed),
    [person.id, changes],
  );
}

const LANDSCAPE = {landscape: true};

test('being called', async ({phoneOf}) => {
  const team = await newTeam('jo');
  const phone = await phoneOf(team.martin, {portrait: 2});
  const {callId} = await team.anita.ask('startCall', {conversationId: team.teamId});
  await admin.doc(`callSessions/${callId}`).update({startedAt: new Date(Date.now() + 3_600_000)});
  await appear(team, team.anita);
  await picture(phone, 'call-incoming-landscape', 'Anita is calling', LANDSCAPE);
  await picture(phone, 'call-incoming', 'Anita is calling', {inReach: 'Answer'});
  await appear(team, team.jo);
  await phone.tap('Not now');
  await picture(phone, 'call-banner', 'Your team is on a call');
  await phone.tap('Join the call', 'Check my sound');
  await picture(phone, 'call-preview', 'are waiting', {inReach: 'Join'});
  await appear(team, team.jo, 'left');
  await phone.tap('Join');
  await pose(phone, team.anita, {streamUrl: '1', speaking: true});
  await picture(phone, 'call-two', 'Anita · Physiotherapy');
  await phone.tap(/People and encryption$/);
  await picture(phone, 'call-privacy', 'This call is private');
  await phone.tap(/^Anita Rao/);
  await picture(phone, 'call-safety-code', 'should see the same numbers');
  await phone.tap('Back', 'Close', 'End');
  await picture(phone, 'call-end', 'End your call?');
  await phone.tap('Stay');
  await pose(phone, team.anita, {link: 'noRoute'});
  await picture(phone, 'call-no-route', 'No route to Anita');
});

test('calling a whole team', async ({phoneOf}) => {
  const team = await newTeam(...EVERYONE_ELSE);
  const phone = await phoneOf(team.anita, {portrait: 1});
  await phone.tap(/^Martin O’Neill/, 'Call', 'Join');
  await appear(team, team.ruth, 'busy');
  await appear(team, team.peter, 'declined');
  await picture(phone, 'call-ringing-out', 'A phone rings only');

  for (const [key, streamUrl] of [
    ['martin', '2'],
    ['daniel', '4'],
    ['jo', '3'],
  ]) {
    await appear(team, team[key]);
    await pose(phone, team[key], {streamUrl});
  }
  await pose(phone, team.martin, {card: 'slower'});
  await pose(phone, team.daniel, {speaking: true});
  await picture(phone, 'call-four', '4 people');

  await Promise.all(EVERYONE_ELSE.map(key => appear(team, team[key])));
  await pose(phone, team.jo, {link: 'reconnecting'});
  await phone.tap('Mute');
  await picture(phone, 'call-ten-landscape', '10 people', LANDSCAPE);
  await picture(phone, 'call-ten', '10 people', {inReach: 'Unmute'});

  await pose(phone, team.martin, {card: null, cameraOn: false, muted: true});
  await pose(phone, team.daniel, {card: 'yes'});
  await pose(phone, team.jo, {link: 'lost'});
  await picture(phone, 'call-cut-off', 'You cannot see or hear Jo');
  await appear(team, team.jo, 'left');
  await team.jo.ask('publishKey', {publicKey: team.erin.publicKey, replaces: team.jo.publicKey});
  await picture(phone, 'call-new-key', 'Jo has a new phone');
});

test('permissions and failures', async ({phoneOf}) => {
  const phone = await phoneOf((await newTeam()).martin, {camera: 'blocked', portrait: 2});
  await callTheTeam(phone);
  await picture(phone, 'call-permission-reason', 'Calls need your camera');
  await phone.tap('Continue');
  await picture(phone, 'call-permission-camera', 'Rallykin cannot use your camera');
  await phone.tap('Back');
  await phone.change({camera: 'willRefuse', microphone: 'willRefuse'});
  await phone.tap('Call the team', 'Continue');
  await picture(phone, 'call-permission-both', 'camera or microphone');
  await phone.change({camera: 'granted', microphone: 'missing'});
  await phone.leaveAndReturn();
  await picture(phone, 'call-permission-missing', 'cannot find your microphone');
  await phone.tap('Back');
  await phone.change({microphone: 'granted', offline: true});
  await phone.tap('Call the team');
  await picture(phone, 'call-offline', 'Could not join the call');
  await phone.change({offline: false});
  await phone.tap('Leave the call', 'Profile', 'Test my camera and sound');
  await picture(phone, 'call-camera-test', 'This is only a test');
});
