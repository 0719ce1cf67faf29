import {firestoreEmulator} from '../../dev/emulatorSettings';
import {say} from '../../dev/seed/sealed';
import {unwrapFile} from '../../src/services/files/attachments';
import {openEnvelope} from '../../src/services/keys/envelopes';
import {openMessage} from '../../src/services/messages/messageSeal';
import {admin, storedIn} from '../support/admin';
import {attach, openTeamChat, send, storageOn} from '../support/journeys';
import {addToTeam, newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {PDF, PHOTO} from '../support/program';
import {TcpProxy} from '../support/TcpProxy';

/** All that a person could open with their own key if the server handed them every record. */
async function readableWithCiphertext(person, teamId) {
  const withEveryWrap = envelopes =>
    envelopes.flatMap(one =>
      Object.values(one.wraps).map(wrap => ({
        ...one,
        wraps: {[person.id]: {...wrap, publicKey: person.publicKey}},
      })),
    );
  const keys = withEveryWrap(await storedIn(`conversations/${teamId}/keys`)).map(one =>
    openEnvelope(person, `conversation ${teamId}`, one),
  );
  const grants = withEveryWrap(await storedIn('keyGrants', 'teamId', '==', teamId));
  const messages = await storedIn(`conversations/${teamId}/messages`);
  const entries = await storedIn('journalEntries', 'teamId', '==', teamId);
  return [
    ...messages.map(
      message => keys.map(key => key && openMessage(key, teamId, message)).find(Boolean)?.text,
    ),
    ...entries.map(({photo, text}) => unwrapFile(person, photo, grants) && text),
  ]
    .filter(Boolean)
    .sort();
}

test('a newcomer cannot open what came before, nor a removed member what came after', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  const martin = await phoneOf(team.martin);
  const writeBoth = async when => {
    await martin.tap('Journal', 'Add an entry', 'Good');
    await martin.fill({'Your words (optional)': `photo ${when}`});
    await attach(martin, 'Photo', PHOTO);
    await martin.tap('Save');
    await sees(martin, `photo ${when}`, 'Logs and entries');
    await seesNo(martin, 'Pending');
    await openTeamChat(martin);
    await attach(martin, 'Document', PDF);
    await send(martin, `message ${when}`);
    await seesNo(martin, 'Sending');
    await martin.tap('Back');
  };
  await writeBoth('before');
  await team.martin.ask('removeMember', {teamId: team.teamId, userId: team.jo.id});
  await addToTeam(team, 'peter');
  await writeBoth('after');

  expect(await readableWithCiphertext(team.jo, team.teamId)).toEqual([
    'message before',
    'photo before',
  ]);
  // The team's files are forwarded to a newcomer. Its messages never are.
  await expect
    .poll(() => readableWithCiphertext(team.peter, team.teamId))
    .toEqual(['message after', 'photo after', 'photo before']);
  const peter = await phoneOf(team.peter);
  await openTeamChat(peter);
  await sees(peter, 'message after');
  await expect(peter.page.getByTestId('message')).toHaveCount(1);
});

test('two who send at once, sealed for members who have just changed, are both read', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const line = await TcpProxy.to(firestoreEmulator.port);
  const senders = await Promise.all(
    [team.anita, team.martin].map(person => phoneOf(person, {ports: {firestore: line.port}})),
  );
  for (const phone of senders) {
    await openTeamChat(phone);
    await send(phone, 'Hello');
    await seesNo(phone, 'Sending');
  }
  line.stall();
  const jo = await phoneOf(await addToTeam(team, 'jo'));
  await Promise.all(senders.map(phone => send(phone, `Welcome from ${phone.name}`)));
  await sees(senders[0], 'Sending');
  line.resume();

  await openTeamChat(jo);
  for (const phone of [jo, ...senders]) {
    await sees(phone, 'Welcome from Anita', 'Welcome from Martin');
  }
  expect(await storedIn(`conversations/${team.teamId}/messages`)).toHaveLength(4);
});

test('a reconnect loses no read that was under way', async ({phoneOf}) => {
  const {anita, martin, teamId} = await newTeam();
  await say(anita, teamId, 'See you at ten');
  const phone = await phoneOf(martin);
  let keyReads = 0;
  await phone.page.route(/Firestore\/Listen/, route => {
    const isFirstKeyRead = route.request().postData()?.includes('%2Fkeys%2F') && ++keyReads === 1;
    return isFirstKeyRead || route.continue();
  });
  await phone.tap('Messages');
  await expect.poll(() => keyReads).toBe(1);
  await phone.leaveAndReturn();
  await sees(phone, 'See you at ten');
});

test('a changed, moved or cut-short message is unreadable, and breaks nothing else', async ({
  phoneOf,
}) => {
  const {anita, martin, teamId} = await newTeam();
  const stored = [];
  for (const text of ['Changed', 'Cut short', 'Whole']) {
    stored.push(
      await admin
        .doc(`conversations/${teamId}/messages/${(await say(anita, teamId, text)).id}`)
        .get(),
    );
  }
  const [changed, cut, whole] = stored;
  await changed.ref.update({ciphertext: [...changed.get('ciphertext')].reverse().join('')});
  await cut.ref.update({ciphertext: cut.get('ciphertext').slice(0, -8)});
  await whole.ref.parent.doc(`${anita.id}_copy`).set({...whole.data(), id: `${anita.id}_copy`});

  const phone = await phoneOf(martin);
  await openTeamChat(phone);
  await expect(phone.page.getByText('Unreadable on this phone')).toHaveCount(3);
  await send(phone, 'Still works');
  await sees(phone, 'Whole', 'Still works', /^Sent/);
});

test('the list shows previews and unread marks, a direct conversation stays between two, and older pages load', async ({
  phoneOf,
}) => {
  const team = await newTeam('jo');
  for (let number = 1; number <= 32; number++) {
    await say(team.anita, team.teamId, `Note ${number}.`);
  }
  const [martin, jo] = [await phoneOf(team.martin), await phoneOf(team.jo)];
  await martin.tap('Messages', 'Martin’s team, unread, Anita: Note 32.');
  const scrollTo = words =>
    expect(async () => {
      await martin.page.getByTestId('message').last().scrollIntoViewIfNeeded();
      await expect(martin.text(words)).toBeVisible({timeout: 500});
    }).toPass();
  await scrollTo('Show earlier messages');
  await seesNo(martin, 'Note 1.');
  await martin.tap('Show earlier messages');
  await scrollTo('Note 1.');

  await martin.tap('Back', 'New message', 'Jo O’Neill, Family');
  await sees(martin, 'Jo will read this');
  await martin.fill({Message: '<b>Just us</b>'});
  await martin.change({offline: true});
  await sees(martin, 'Offline. Your draft is kept.');
  await expect(martin.control('Send')).toBeDisabled();
  await martin.change({offline: false});
  await martin.start();
  await martin.tap('Messages');
  expect(await storageOn(martin)).not.toContain('Just us');
  await expect(martin.control('Martin’s team, Anita: Note 32.')).toBeVisible();
  await martin.tap(/^Jo O’Neill/, 'Send');
  await jo.tap('Messages', 'Martin O’Neill, unread, <b>Just us</b>');
  await sees(jo, '<b>Just us</b>', 'Only you two can read');
});
