import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {expect} from '@playwright/test';
import {randomLogin} from '../../dev/seed/Person';
import {PREVIEW_URL} from '../../dev/tools/previewServer';

/** From Welcome to just past the advice notice. */
export async function signUp(phone, path, login = randomLogin()) {
  await phone.tap(path);
  await phone.control('Create account').waitFor();
  await phone.fill({Email: login.email, Password: login.password});
  await phone.tap('Create account', 'I understand');
  return login;
}

export async function signIn(phone, {email, password}) {
  await phone.fill({Email: email, Password: password});
  await phone.tap('Sign in');
}

export async function registerAs(phone, name, discipline, number) {
  await phone.fill({'Your name': name, 'Registration number': number});
  await phone.field('Discipline').selectOption({label: discipline});
  await phone.field('Setting').selectOption({label: 'Public health service'});
  await phone.tap('Register');
}

export async function signUpPhysiotherapist(phone) {
  await signUp(phone, 'I am a therapist');
  await registerAs(phone, 'Anita Rao', 'Physiotherapy', 'ph 123456');
}

export async function takeCode(phone) {
  const code = await phone.page.getByTestId('inviteCode').textContent();
  await phone.tap('Done');
  return code;
}

export async function addMartin(phone) {
  await phone.tap('Add patient');
  await phone.fill({'Patient’s name': ' Martin  O’Neill ', Day: '3', Month: '4', Year: '1950'});
  await phone.tap('Save');
  return takeCode(phone);
}

export async function enterCode(phone, code) {
  await phone.fill({'Invite code': code});
  await phone.tap('Continue');
}

/** Picks a file in the open "Add a file" dialog. `file` is a path, or a name, type and buffer. */
export async function pick(phone, source, file) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(source)]);
  await chooser.setFiles(file);
}

export async function attach(phone, source, file) {
  await phone.tap(/^Add a (file|photo)$/);
  await pick(phone, source, file);
  await phone.page.getByRole('dialog').waitFor({state: 'hidden', timeout: 120_000});
}

export async function saveRecoveryCode(phone) {
  const code = await phone.page.getByTestId('recoveryCode').textContent();
  await phone.tap('I have written it down');
  await phone.page.getByTestId('recoveryCode').waitFor({state: 'hidden'});
  return code;
}

/** For a therapist, from a screen with "Add a file", where the first upload asks for it. */
export async function prepareToUpload(phone) {
  await phone.tap('Add a file', 'Get my recovery code');
  const code = await saveRecoveryCode(phone);
  await phone.tap('Cancel');
  return code;
}

export const openTeamChat = phone => phone.tap('Messages', /^Martin’s team/);

export async function send(phone, text) {
  await phone.fill({Message: text});
  await phone.tap('Send');
  await expect(phone.field('Message')).toHaveValue('');
}

/** From Today, with no typing. */
export const markDone = (phone, title, pain = '4, Medium') =>
  phone.tap(
    new RegExp(`^${title}`),
    'Mark done',
    'Next',
    '6, Medium',
    'Next',
    pain,
    'Next',
    'Save',
  );

/** A phone's app is installed, so only its servers go out of reach. */
export async function goOffline(phone) {
  await phone.page.route(
    url => url.protocol === 'http:' && url.origin !== PREVIEW_URL,
    route => route.abort(),
  );
  await phone.change({offline: true});
  await phone.start();
}

export async function goOnline(phone) {
  await phone.page.unrouteAll();
  await phone.change({offline: false});
}

const hashOf = bytes => createHash('sha256').update(bytes).digest('base64');

/** Checks that what the phone's viewer was given is exactly this file. */
export async function expectSameBytes(phone, objectUrl, path) {
  const shown = await phone.page.evaluate(async url => {
    const hash = await crypto.subtle.digest('SHA-256', await (await fetch(url)).arrayBuffer());
    return btoa(String.fromCharCode(...new Uint8Array(hash)));
  }, objectUrl);
  expect(shown).toBe(hashOf(readFileSync(path)));
}

export async function opensPdf(phone, path) {
  const before = (await phone.asked('viewDocument')).length;
  await phone.tap(new RegExp(`^${basename(path)}, PDF`));
  await expect.poll(() => phone.asked('viewDocument')).toHaveLength(before + 1);
  await expectSameBytes(phone, (await phone.asked('viewDocument')).at(-1)[0], path);
}

export async function playsVideo(phone) {
  await phone.tap(/^Video\.mp4, Video/);
  await phone.page.waitForFunction(() => document.querySelector('video')?.played.length > 0);
}

export const photoUrlOn = phone =>
  phone
    .control(/^Enlarge Photo/)
    .locator('img')
    .getAttribute('src');

export const plainFilesOn = async phone =>
  (await phone.page.evaluate('device.parts.filePaths()')).filter(path =>
    path.startsWith('/caches'),
  );

export const storageOn = phone => phone.page.evaluate(() => JSON.stringify(localStorage));
