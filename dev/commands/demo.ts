import {setTimeout as sleep} from 'node:timers/promises';
import {launchChromium} from '../browser/chromium';
import {MediaNetwork} from '../browser/MediaNetwork';
import {Phone} from '../browser/Phone';
import {seedDemo} from '../seed/demoSeed';
import type {Person} from '../seed/Person';
import {Advice, command, onExit, untilInterrupted} from '../tools/command';
import {startEmulators} from '../tools/emulators';
import {PREVIEW_URL, startPreview} from '../tools/previewServer';

async function seesAndHears(phone: Phone) {
  const deadline = Date.now() + 45_000;
  while (true) {
    const [{frames, sound} = {frames: 0, sound: 0}] = await phone.links();
    const arrived = frames >= 30 && sound >= 0.001;
    if (arrived || Date.now() > deadline) {
      console.log(
        `${phone.name} decoded ${frames} video frames and sound of energy ${sound.toFixed(3)}.`,
      );
      return arrived;
    }
    await sleep(250);
  }
}

async function checkCall(patient: Person, therapist: Person) {
  const browser = await launchChromium();
  onExit(() => browser.close());
  const network = new MediaNetwork();
  const caller = await Phone.open(browser, network, {owner: patient});
  const callee = await Phone.open(browser, network, {owner: therapist});
  await caller.tap('Team', 'Call the team', 'Join');
  await callee.tap('Answer', 'Join');
  const results = await Promise.all([caller, callee].map(seesAndHears));
  if (results.includes(false)) {
    throw new Advice('Video and sound did not arrive both ways.');
  }
  console.log('Video and sound arrived both ways.');
}

command(async options => {
  const unknown = options.find(option => option !== '--check');
  if (unknown) {
    throw new Advice(`Unknown option ${unknown}. The demo takes only --check.`);
  }
  console.log('Starting the emulators and building the preview…');
  await Promise.all([startEmulators(), startPreview()]);
  console.log('Seeding a caseload…');
  const {martin, anita} = await seedDemo();
  console.log(`Ready at ${PREVIEW_URL}`);
  await (options.includes('--check') ? checkCall(martin, anita) : untilInterrupted());
});
