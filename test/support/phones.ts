import {test as base, expect} from '@playwright/test';
import {launchChromium} from '../../dev/browser/chromium';
import {MediaNetwork} from '../../dev/browser/MediaNetwork';
import {Phone} from '../../dev/browser/Phone';
import {onFirestoreMessage} from './firestoreTraffic';
import {hasIndex, shapeOf} from './indexes';
import {LONGEST_TEST_MS, waitOutMidnight} from './midnight';
import {newTeam} from './people';

export {expect};

export const test = base.extend({
  browser: [
    async ({playwright: _}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    {scope: 'worker'},
  ],

  oneDay: [
    ({playwright: _}, provide) => waitOutMidnight().then(provide),
    {auto: true, timeout: 2 * LONGEST_TEST_MS},
  ],

  network: async ({browser: _}, provide) => {
    const network = new MediaNetwork();
    await provide(network);
    network.close();
  },

  /** Settings for every phone of a test. A small picture keeps several calls within two cores. */
  handset: [{testCamera: {width: 160, height: 120, frameRate: 10}}, {option: true}],

  phoneOf: async ({browser, network, handset}, provide, testInfo) => {
    const phones = [];
    const queries = [];
    await provide(async (owner, settings) => {
      const phone = await Phone.open(browser, network, {owner, ...handset, ...settings});
      phones.push(phone);
      onFirestoreMessage(
        phone.page,
        'Listen',
        ({addTarget}) => addTarget?.query && queries.push(shapeOf(addTarget.query.structuredQuery)),
      );
      return phone;
    });
    for (const [index, {page, name}] of phones.entries()) {
      if (testInfo.status !== 'passed') {
        await page.screenshot({path: testInfo.outputPath(`${index} ${name}.png`)}).catch(() => {});
      }
      await phones[index].quit();
      await page.context().close();
    }
    expect(
      queries.filter(query => !hasIndex(query)),
      'queries with no index',
    ).toEqual([]);
    expect(
      phones.flatMap(({errors}) => errors.map(({stack}) => stack)),
      'uncaught errors',
    ).toEqual([]);
  },

  /** A new team, and each member's phone under their name. */
  teamOnPhones: ({phoneOf}, provide) =>
    provide(async (...others) => {
      const team = await newTeam(...others);
      const phones = {};
      for (const name of ['martin', 'anita', ...others]) {
        phones[name] = await phoneOf(team[name]);
      }
      return {team, ...phones, phones: Object.values(phones)};
    }),
});

export async function sees(phone, ...phrases) {
  for (const words of phrases) {
    await expect(phone.text(words), `${phone.name} sees ${words}`).toBeVisible();
  }
}

export const seesNo = (phone, words) =>
  expect(phone.text(words), `${phone.name} sees no ${words}`).toBeHidden();
