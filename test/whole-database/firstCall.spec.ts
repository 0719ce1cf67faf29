import {emptyEmulators} from '../../dev/tools/emulators';
import {dump} from '../support/admin';
import {holdCall} from '../support/calls';
import {addMartin, enterCode, signUp, signUpPhysiotherapist, takeCode} from '../support/journeys';
import {expect, sees, test} from '../support/phones';

const READABLE_SDP =
  /v=0\b|a=fingerprint|ice-ufrag|ice-pwd|candidate:|\b(\d{1,3}\.){3}\d{1,3}\b|([0-9A-F]{2}:){8}/i;

test('from an empty backend, three people form a team and hold an encrypted call', async ({
  phoneOf,
}) => {
  await emptyEmulators();
  expect(await dump()).toEqual({});
  const [anita, martin, jo] = [await phoneOf(), await phoneOf(), await phoneOf()];

  await signUpPhysiotherapist(anita);
  const patientCode = await addMartin(anita);

  await signUp(martin, 'I have an invite code');
  await enterCode(martin, patientCode);
  await martin.tap('Accept', 'Team', 'Invite family member');
  const familyCode = await takeCode(martin);

  await signUp(jo, 'I have an invite code');
  await enterCode(jo, familyCode);
  await jo.fill({'Your name': 'Jo O’Neill'});
  await jo.tap('Accept');
  await sees(jo, 'Supporting Martin O’Neill');

  await holdCall(martin, anita, jo);

  const database = await dump();
  const signals = Object.entries(database).filter(([path]) => path.includes('/signals/'));
  const realSdp = await martin.page.evaluate(() => window.connections[0].localDescription.sdp);
  expect(realSdp).toMatch(READABLE_SDP);
  expect(signals.length).toBeGreaterThanOrEqual(6);
  expect(JSON.stringify(database)).not.toMatch(READABLE_SDP);
  for (const [, {ciphertext}] of signals) {
    expect(Buffer.from(ciphertext, 'base64').toString('latin1')).not.toMatch(
      /fingerprint|candidate/,
    );
  }
});
