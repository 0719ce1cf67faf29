import {createHmac} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import fc from 'fast-check';
import {talkSeconds} from '@rallykin/core';
import {iceSettingsFrom} from '../../functions/src/calls/relay';
import {LinkHealth} from '../../packages/webrtc-transport/src/LinkHealth';
import {Negotiation} from '../../packages/webrtc-transport/src/Negotiation';
import {AUDIO_BPS, shareUpload} from '../../packages/webrtc-transport/src/uploadBudget';
import {seatPeople, videoSizes} from '../../src/services/calls/callPeople';
import {repeats} from '../../src/utils/repeatTaps';
import {lengthInWords, stopwatch} from '../../src/utils/time';

// Like the library, it rewrites the configuration that it is given.
jest.mock('react-native-webrtc', () => ({
  RTCPeerConnection: class {
    constructor({iceServers}) {
      iceServers.forEach(server => delete server.urls);
    }
    addEventListener() {}
  },
}));

test('each link gets a configuration of its own', () => {
  const ice = {iceServers: [{urls: ['turn:127.0.0.1']}]};
  expect(new Negotiation(ice, {}).hasAgreed).toBe(false);
  expect(ice.iceServers).toEqual([{urls: ['turn:127.0.0.1']}]);
});

test('the transport uses nothing that a browser has and a phone lacks', () => {
  const folder = 'packages/webrtc-transport/src';
  const source = readdirSync(folder)
    .map(file => readFileSync(`${folder}/${file}`, 'utf8'))
    .join();
  expect(source).toContain('new RTCPeerConnection');
  expect(source).not.toMatch(
    /\.clone\(|getCapabilities|devicechange|icecandidateerror|sender\.transport|iceCandidatePoolSize/,
  );
});

test('a phone’s caps stay under 2 Mbit/s for any call, with video of at least 320 by 240', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('none', 'small', 'large'), {maxLength: 9}), wanted => {
      const encodings = shareUpload(wanted, 480);
      const sent = encodings.filter(({active}) => active);
      expect(encodings.map(({active}) => active)).toEqual(wanted.map(size => size !== 'none'));
      expect(
        sent.reduce((sum, {maxBitrate}) => sum + maxBitrate, wanted.length * AUDIO_BPS),
      ).toBeLessThan(2_000_000);
      expect(sent.filter(({scaleResolutionDownBy}) => scaleResolutionDownBy > 2)).toEqual([]);
    }),
    {seed: 2027, numRuns: 500},
  );
});

test('a link says "reconnecting" after 2 s of silence, restarts with back-off, and is lost at 30 s', () => {
  const health = new LinkHealth();
  health.descriptionsAgreed();
  health.heard();
  const [firstSeen, restarts] = [{}, []];
  for (let ms = 250; ms <= 30_000; ms += 250) {
    health.pass(250);
    firstSeen[health.status] ??= ms;
    if (health.restartIsDue) {
      health.restarted();
      restarts.push(ms / 1000);
    }
  }
  expect(firstSeen).toEqual({connected: 250, reconnecting: 2000, lost: 30_000});
  expect(restarts).toEqual([2, 5, 10, 18, 26]);
});

test('the patient is large, others keep their order, and pages reach everyone', () => {
  const arrivals = ['anita', 'daniel', 'ruth', 'martin', 'jo'];
  const people = [...arrivals, 'erin'].sort().map(userId => ({
    member: {userId, memberRole: userId === 'martin' ? 'patient' : 'family'},
    standing: userId === 'erin' ? 'ringing' : 'connected',
  }));
  const first = {martin: 'large', anita: 'small', daniel: 'small'};
  expect([0, 1, 2].map(page => videoSizes(seatPeople(people, arrivals, page)))).toEqual([
    first,
    {martin: 'large', ruth: 'small', jo: 'small'},
    first,
  ]);
});

test('a call’s length is the time with two or more in it', () => {
  const stay = (from, to) => ({joinedAt: from && from * 1000, seenAt: to * 1000});
  expect(talkSeconds([stay(1, 900), stay(20, 100), stay(50, 620), stay(null, 999)])).toBe(600);
  expect(talkSeconds([stay(1, 900), stay(null, 30)])).toBe(0);
  expect(talkSeconds([stay(1, 3600), stay(60, 120), stay(3000, 3060)])).toBe(120);
  expect([1, 59, 1080, 3600, 3900].map(lengthInWords)).toEqual([
    '1 second',
    '59 seconds',
    '18 minutes',
    '1 hour',
    '1 hour 5 minutes',
  ]);
  expect([252, 3852].map(stopwatch)).toEqual(['04:12', '1:04:12']);
});

test('a second tap within 500 ms does nothing, on the same control or under the same finger', () => {
  const first = {control: {}, time: 0, touch: {pageX: 100, pageY: 700}};
  expect(
    [
      {control: first.control, time: 499},
      {control: {}, time: 200, touch: {pageX: 110, pageY: 690}},
      {control: first.control, time: 500},
      {control: {}, time: 200, touch: {pageX: 200, pageY: 700}},
    ].map(tap => repeats(tap, first)),
  ).toEqual([true, true, false, false]);
});

describe('relay settings', () => {
  test('there is no built-in server', () => expect(iceSettingsFrom({}, 0).iceServers).toEqual([]));

  test('credentials follow coturn’s scheme, and last two hours', () => {
    const env = {
      ICE_URLS: ' TURN:relay.example:3478,\nturns:relay.example:443?transport=tcp ',
      TURN_SECRET: 's',
      RELAY_ONLY: 'True ',
    };
    const {
      iceServers: [{urls, username, credential}],
      relayOnly,
    } = iceSettingsFrom(env, 1_000_000);
    expect([urls, relayOnly, username.split(':')[0]]).toEqual([
      ['turn:relay.example:3478', 'turns:relay.example:443?transport=tcp'],
      true,
      '8200',
    ]);
    expect(credential).toBe(createHmac('sha1', 's').update(username).digest('base64'));
  });

  test.each([
    [{RELAY_ONLY: 'true'}, 'needs a turn:'],
    [{RELAY_ONLY: 'yes'}, 'true or false'],
    [{ICE_URLS: 'turn:relay.example'}, 'needs TURN_SECRET'],
    [{ICE_URLS: 'turn://relay.example'}, 'write "turn://relay.example" like'],
  ])('%j is refused', (env, message) => expect(() => iceSettingsFrom(env, 0)).toThrow(message));
});
