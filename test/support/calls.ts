import {setTimeout as sleep} from 'node:timers/promises';
import {expect} from '@playwright/test';
import {admin, liveCallIn} from './admin';

export const callTheTeam = patient => patient.tap('Team', 'Call the team');

export const hangUp = phone => phone.tap('End', 'Yes, end');

/** The first phone is the patient's, or a relative's. It calls, and the rest answer. */
export async function holdCall(caller, ...others) {
  await callTheTeam(caller);
  await caller.tap('Join');
  await Promise.all(others.map(phone => phone.tap('Answer', 'Join')));
  await allSeeAndHear(caller, ...others);
}

// Far above a decoder's noise, and far below one beep of Chromium's test microphone.
const AUDIBLE = 0.0005;

/** Waits until this many links have each brought new frames and new sound. */
export async function receives(phone, {pictures, voices}) {
  const before = await phone.links();
  const gained = (link, field) =>
    link[field] - (before.find(({id}) => id === link.id)?.[field] ?? 0);
  const arrivals = async () => {
    const links = await phone.links();
    return {
      pictures: links.filter(link => gained(link, 'frames') >= 3).length,
      voices: links.filter(link => gained(link, 'sound') > AUDIBLE).length,
    };
  };
  await expect
    .poll(arrivals, {message: `what reaches ${phone.name}`, intervals: [250], timeout: 45_000})
    .toEqual({pictures, voices});
}

export function allSeeAndHear(...phones) {
  const others = phones.length - 1;
  return Promise.all(phones.map(phone => receives(phone, {pictures: others, voices: others})));
}

/** How many of this phone's links carry any sound over three of the test microphone's beeps. */
export async function voicesHeardBy(phone) {
  const before = await phone.links();
  await sleep(3000);
  const soundBefore = link => before.find(({id}) => id === link.id)?.sound ?? 0;
  return (await phone.links()).filter(link => link.sound - soundBefore(link) > AUDIBLE).length;
}

export const tileOf = (phone, name) =>
  phone.page
    .getByTestId('tile')
    .filter({has: phone.page.getByRole('img', {name: new RegExp(`^${name}`)})});

/** What a call has left running on the phone. */
export const leftovers = phone =>
  phone.page.evaluate(() => {
    const {connections, localTracks, streams, foregroundService} = window.device.parts;
    const audioCalls = window.device.log.filter(([what]) => /^audio\.(start|stop)$/.test(what));
    return {
      links: connections.size,
      tracks: localTracks.size,
      streams: streams.size,
      service: foregroundService.types.length + Number(foregroundService.holdsTask),
      audioSession: Number(audioCalls.at(-1)?.[0] === 'audio.start'),
    };
  });

export const holdsNothing = phone =>
  expect
    .poll(() => leftovers(phone))
    .toEqual({links: 0, tracks: 0, streams: 0, service: 0, audioSession: 0});

/** Their participant document, once the team has a live call. */
export async function rowOf({id}, teamId) {
  await expect.poll(() => liveCallIn(teamId)).not.toBeNull();
  return admin.doc(`callSessions/${await liveCallIn(teamId)}/participants/${id}`);
}

/** The same, once the phone's last write to it has landed. */
export async function joinedRowOf(person, teamId) {
  const row = await rowOf(person, teamId);
  await expect.poll(async () => (await row.get()).get('state')).toBe('joined');
  return row;
}
