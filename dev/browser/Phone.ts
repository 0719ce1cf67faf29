import {setTimeout as sleep} from 'node:timers/promises';
import type {Browser, BrowserContextOptions, Page} from '@playwright/test';
import type {DeviceSettings} from '../preview/device';
import type {Person} from '../seed/Person';
import {PREVIEW_URL} from '../tools/previewServer';
import type {MediaNetwork} from './MediaNetwork';

export interface PhoneOptions extends Partial<DeviceSettings> {
  /** Signed in, with their key already on the phone. */
  owner?: Pick<Person, 'name' | 'login' | 'keychain'>;
  browserContext?: BrowserContextOptions;
}

export interface LinkStats {
  id: number;
  state: string;
  frames: number;
  sound: number;
}

// The app ignores a second tap on one control within half a second.
const TAP_GAP_MS = 550;

/** The real app in a browser context of its own, worked only through its screen. */
export class Phone {
  private lastTapAt = 0;

  static async open(browser: Browser, network: MediaNetwork, options: PhoneOptions = {}) {
    const {owner, browserContext, ...settings} = options;
    const context = await browser.newContext({
      viewport: {width: 390, height: 844},
      permissions: ['camera', 'microphone'],
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
      ...browserContext,
    });
    context.setDefaultTimeout(45_000);
    await network.attach(context, owner?.name ?? '');
    await context.addInitScript(
      ({device, keychain}) => {
        if (location.protocol === 'http:' && !sessionStorage.getItem('device')) {
          sessionStorage.setItem('device', JSON.stringify(device));
          for (const [service, entry] of Object.entries(keychain)) {
            localStorage.setItem(`keychain/${service}`, entry);
          }
        }
      },
      {device: {login: owner?.login, ...settings}, keychain: owner?.keychain ?? {}},
    );
    const phone = new Phone(await context.newPage(), owner?.name ?? '');
    await phone.start();
    return phone;
  }

  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly name: string,
  ) {
    page.on('pageerror', error => this.errors.push(error));
  }

  /** Starts the app, or kills and restarts it. */
  start = () => this.page.goto(`${PREVIEW_URL}/app/`);

  kill = () => this.page.goto('about:blank');

  /** The emulator goes on serving a killed app's listeners, and slows down with each. */
  async quit() {
    await this.page.evaluate('window.device?.parts.hangUpOnFirestore?.()');
    await sleep(100);
    await this.kill();
  }

  control(name: string | RegExp) {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'link'] as const;
    return roles
      .map(role => this.page.getByRole(role, {name, exact: true}))
      .reduce((all, one) => all.or(one));
  }

  /** Words on the screen that is in front. */
  text(words: string | RegExp) {
    const inFront = this.page.locator(':not([aria-hidden="true"] [data-testid^="route:"] *)');
    return this.page.getByText(words).and(inFront).filter({visible: true}).first();
  }

  field = (label: string) => this.page.getByLabel(label, {exact: true}).filter({visible: true});

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      const wasTappedLast = await this.control(name).evaluate(control => {
        const isSame = Reflect.get(window, 'lastTapped') === control;
        return Reflect.set(window, 'lastTapped', control) && isSame;
      });
      if (wasTappedLast) {
        await sleep(Math.max(0, this.lastTapAt + TAP_GAP_MS - Date.now()));
      }
      await this.control(name).click();
      this.lastTapAt = Date.now();
    }
  }

  async fill(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.field(label).fill(value);
    }
  }

  links = () => this.page.evaluate<LinkStats[]>('linkStats()');

  /** The details of each time that the app asked the phone for this. */
  async asked(what: string) {
    const log = await this.page.evaluate<[string, ...unknown[]][]>('device.log');
    return log.filter(([name]) => name === what).map(([, ...details]) => details);
  }

  change = (settings: Partial<DeviceSettings>) =>
    this.page.evaluate(`device.change(${JSON.stringify(settings)})`);

  emit = (...event: [string, unknown?]) =>
    this.page.evaluate(`device.events.emit(...${JSON.stringify(event)})`);

  async leaveAndReturn() {
    await this.emit('appState', 'background');
    await this.emit('appState', 'active');
  }
}
