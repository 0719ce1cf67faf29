import {liveCallIn} from '../support/admin';
import {callTheTeam, hangUp, holdCall, holdsNothing, leftovers} from '../support/calls';
import {onFirestoreMessage} from '../support/firestoreTraffic';
import {expect, sees, test} from '../support/phones';

/** Runs in the page: counts repeating timers and native listeners. */
function countResources() {
  const intervals = new Set();
  const {setInterval: start, clearInterval: stop} = window;
  window.setInterval = (...timer) => {
    const id = start(...timer);
    intervals.add(id);
    return id;
  };
  window.clearInterval = id => {
    intervals.delete(id);
    stop(id);
  };
  window.resources = () => ({
    timers: intervals.size,
    listeners: window.device.events
      .eventsListenedFor()
      .filter(event => event !== 'settings')
      .sort(),
  });
}

function watchSignalQueries(page) {
  const open = new Set();
  onFirestoreMessage(page, 'Listen', ({addTarget, removeTarget}) => {
    open.delete(removeTarget);
    if (addTarget?.query?.structuredQuery.from[0].collectionId === 'signals') {
      open.add(addTarget.targetId);
      open.wasUsed = true;
    }
  });
  return open;
}

/** Runs in the page: presses Back while the app waits on its nth slow request to the phone. */
function leaveDuringRequest(nth) {
  const native = window.device.parts.WebRTCModule;
  window.untouched ??= {...native};
  window.hasLeft = false;
  let count = 0;
  for (const name of Object.keys(native).filter(one =>
    /getUserMedia|Offer|Answer|Description|Candidate|SetParameters/.test(one),
  )) {
    native[name] = async (...inputs) => {
      if (++count === nth) {
        while (!document.querySelector('[aria-label="Join"]')) {
          await new Promise(requestAnimationFrame);
        }
        await new Promise(resolve => setTimeout(resolve, 50));
        window.device.events.emit('hardwareBackPress');
        window.hasLeft = true;
      }
      return window.untouched[name](...inputs);
    };
  }
}

test('fault 8: leaving at every await leaves no track, link, timer or listener', async ({
  teamOnPhones,
}) => {
  const {martin, anita} = await teamOnPhones();
  const signalQueries = watchSignalQueries(anita.page);
  await callTheTeam(martin);
  await martin.tap('Join');
  await anita.tap('Not now');
  await anita.control('Join the call').waitFor();
  await anita.page.evaluate(countResources);
  const atRest = await anita.page.evaluate('resources()');

  // Two captures, two descriptions, a candidate and two senders' caps.
  for (let nth = 1; nth <= 7; nth++) {
    await anita.page.evaluate(leaveDuringRequest, nth);
    await anita.tap('Join the call');
    await anita.page.waitForFunction('hasLeft');
    await anita.page.waitForTimeout(400);
    await holdsNothing(anita);
    await expect.poll(() => anita.page.evaluate('resources()'), `request ${nth}`).toEqual(atRest);
    await expect.poll(() => signalQueries.size).toBe(0);
  }
  expect(signalQueries.wasUsed).toBe(true);
  await expect.poll(() => martin.links()).toEqual([]);
});

for (const request of ['startCall', 'getIceSettings']) {
  test(`fault 8: leaving while ${request} is on its way rings nobody and ends the call`, async ({
    teamOnPhones,
  }) => {
    const {team, martin, anita} = await teamOnPhones();
    await anita.tap('Messages', /^Martin’s team/);
    const held = [];
    await martin.page.route(`**/${request}`, route => held.push(route));
    await callTheTeam(martin);
    await expect.poll(() => held.length).toBe(1);
    await martin.tap('Back');
    await held[0].continue();
    await sees(anita, 'Missed call from Martin');
    expect(await liveCallIn(team.teamId)).toBeNull();
    expect(await anita.asked('audio.startRingtone')).toEqual([]);
    await holdsNothing(martin);
  });
}

test('fault 8: when every clean-up step throws, the rest still run', async ({teamOnPhones}) => {
  const {martin, anita} = await teamOnPhones();
  await sees(anita, 'Add patient');
  await anita.page.evaluate(countResources);
  const atRest = await anita.page.evaluate('resources()');
  await holdCall(martin, anita);
  expect(await leftovers(anita)).toEqual({
    links: 1,
    tracks: 2,
    streams: 3,
    service: 3,
    audioSession: 1,
  });

  await anita.page.evaluate(() => {
    for (const native of [window.device.parts.WebRTCModule, window.device.parts.InCallManager]) {
      for (const [name, step] of Object.entries(native).filter(([one]) =>
        /Close|Release|RemoveTrack|SetEnabled|^stop$|ScreenOn/.test(one),
      )) {
        native[name] = (...inputs) => {
          step(...inputs);
          throw new Error(`${name} failed`);
        };
      }
    }
  });
  await hangUp(anita);
  await holdsNothing(anita);
  await expect.poll(() => anita.page.evaluate('resources()')).toEqual(atRest);
  await sees(martin, /^Left$/);
});
