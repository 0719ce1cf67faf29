import {readFileSync} from 'node:fs';
import {unwrapFile} from '../../src/services/files/attachments';
import {dump} from '../support/admin';
import {attach, openTeamChat, prepareToUpload, send} from '../support/journeys';
import {newTeam} from '../support/people';
import {expect, sees, seesNo, test} from '../support/phones';
import {PDF} from '../support/program';

const markedFile = {
  name: 'MARKED-name.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([readFileSync(PDF), Buffer.from('MARKED-content')]),
};

test('the whole database holds no message text, file name, file content or secret key', async ({
  phoneOf,
}) => {
  const team = await newTeam();
  const anita = await phoneOf(team.anita);
  await anita.tap('Library', 'New exercise');
  await anita.fill({Title: 'Visible title'});
  const recoveryCode = await prepareToUpload(anita);
  await attach(anita, 'Document', markedFile);
  await anita.tap('Save');
  await sees(anita, '1 file');
  await seesNo(anita, 'Pending');
  await anita.tap('Patients', /^Martin/, 'Add exercise', /^Visible title/, 'Save');
  await sees(anita, 'Every day');
  await anita.tap('Back');
  await openTeamChat(anita);
  await attach(anita, 'Document', markedFile);
  await send(anita, 'MARKED-text');
  await sees(anita, /^Sent/);

  const database = await dump();
  const json = JSON.stringify(database);
  const decoded = json
    .match(/[A-Za-z0-9+/]{16,}={0,2}/g)
    .map(text => Buffer.from(text, 'base64').toString('latin1'));
  const everything = json + decoded.join();
  const [attachment] = Object.values(database).find(
    record => record?.ownerTherapistId === team.anita.id,
  ).attachments;
  const secretKeys = [
    ...Object.values(team.anita.keyring.get()),
    unwrapFile(team.anita, attachment).key,
  ];

  expect(
    Object.keys(database).filter(
      path => path.startsWith(`files/${team.anita.id}`) && path.includes('chunks'),
    ),
  ).toHaveLength(2);
  const wanted = [
    'Visible title',
    'MARKED',
    '%PDF-',
    'application/pdf',
    recoveryCode,
    ...secretKeys,
    ...secretKeys.map(atob),
  ];
  expect(wanted.filter(secret => everything.includes(secret))).toEqual(['Visible title']);
});
