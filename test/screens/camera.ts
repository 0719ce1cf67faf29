import {appendFileSync} from 'node:fs';
import {test as base, expect} from '../support/phones';

export {expect};

export const OUT = 'out/screens';

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 640};

export const VARIANTS = {
  light: {colorScheme: 'light', fontScale: 1, size: PHONE},
  dark: {colorScheme: 'dark', fontScale: 1, size: PHONE},
  narrow: {colorScheme: 'light', fontScale: 1, size: SMALL_PHONE},
  'large-text': {colorScheme: 'light', fontScale: 2, size: SMALL_PHONE},
};

/** Runs in the page: what breaks the access rules on the screen in front, and its routes. */
function inspect(leastTarget) {
  const scope = document.querySelector('[aria-modal]') ?? document;
  const inFront = selector =>
    [...scope.querySelectorAll(selector)].filter(
      one => one.checkVisibility() && !one.closest('[aria-hidden="true"]'),
    );
  const nameOf = one => one.getAttribute('aria-label') ?? one.textContent;
  const faults = [];
  for (const control of inFront(
    'button, input, textarea, select, [role=tab], [role=radio], [role=checkbox]',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (!control.getAttribute('aria-label')) {
      faults.push(`no name: ${control.outerHTML.slice(0, 80)}`);
    }
    if (Math.min(width, height) < leastTarget - 0.5) {
      faults.push(`target of ${Math.round(width)} by ${Math.round(height)}: ${nameOf(control)}`);
    }
  }
  for (const one of inFront('[dir=auto], button, svg')) {
    const {left, right} = one.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) {
      faults.push(`overflows sideways: ${nameOf(one)}`);
    }
    if (one.dir === 'auto' && parseFloat(getComputedStyle(one).fontSize) < 14) {
      faults.push(`text under 14: ${nameOf(one)}`);
    }
  }
  for (const text of inFront('[dir=auto]').flatMap(one => [...one.childNodes])) {
    // A longer one, such as an email address, may fit no line at all.
    const words = text.data?.matchAll(/(?<=^|\s)\p{L}{2,15}(?=\P{L}?(\s|$))/gu) ?? [];
    for (const {0: word, index} of words) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({top}) => top)).size > 1) {
        faults.push(`breaks in the middle: ${word}`);
      }
    }
  }
  return {
    faults,
    routes: inFront('[data-testid^="route:"]').map(one => one.dataset.testid.slice(6)),
  };
}

const axeRules = {
  light: {type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']},
  // Only its colours differ.
  dark: {type: 'rule', values: ['color-contrast']},
};

async function axeFaults(page, colorScheme) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  // Tabs that are not in front. A phone detaches them; the web build of the navigator does not.
  const exclude = '[aria-hidden="true"]:has([data-testid^="route:"])';
  const violations = await page.evaluate(
    async run => (await window.axe.run(...run)).violations,
    [{exclude}, {runOnly: axeRules[colorScheme], resultTypes: ['violations']}],
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.slice(0, 60)}…${html.slice(-80)}`),
  );
}

async function pose(phone, {colorScheme, fontScale, size}, landscape) {
  await phone.page.emulateMedia({colorScheme});
  await phone.page.setViewportSize(landscape ? {width: size.height, height: size.width} : size);
  await phone.change({fontScale});
  await phone.page.evaluate(async () => {
    await document.fonts.ready;
    document.querySelectorAll('div').forEach(one => one.scrollTop && (one.scrollTop = 0));
  });
  await drawn(phone);
}

const drawn = ({page}) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });

/**
 * Waits for these words, then pictures the screen in every variant and checks it against the access
 * rules. Therapists' own screens are `compact`: their targets may be 48, not 56. The control that is
 * `inReach` must need no scrolling.
 */
export async function picture(phone, name, words, {compact, landscape, inReach} = {}) {
  await phone.text(words).waitFor();
  for (const [variant, look] of Object.entries(VARIANTS).reverse()) {
    await pose(phone, look, landscape);
    await phone.text(words).scrollIntoViewIfNeeded();
    await drawn(phone);
    await phone.page.screenshot({path: `${OUT}/${variant}/${name}.png`});
    const {faults, routes} = await phone.page.evaluate(inspect, compact ? 48 : 56);
    if (look.size === PHONE) {
      faults.push(...(await axeFaults(phone.page, look.colorScheme)));
    }
    expect.soft(faults, `${name}, ${variant}`).toEqual([]);
    if (inReach) {
      await expect
        .soft(phone.control(inReach), `${name}, ${variant}`)
        .toBeInViewport({ratio: 0.95});
    }
    appendFileSync(`${OUT}/routes.txt`, routes.map(route => `${route}\n`).join(''));
  }
}

export const AT_WORK = {compact: true};

export const test = base.extend({handset: [{transport: 'loopback'}, {option: true}]});
