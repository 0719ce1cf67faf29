import type {IceSettings} from '@rallykin/core';
import {askServer} from '../backend/askServer';

const RENEW_BEFORE_MS = 30 * 60_000;

/** The operator's relay. Its reply also gives the server's time, since a phone's may be wrong. */
export class RelayAccess {
  private settings?: IceSettings;
  private fetching?: Promise<IceSettings>;
  private clockOffset = 0;

  serverNow = () => Date.now() + this.clockOffset;

  iceSettings = async (): Promise<IceSettings> => {
    if (this.settings && this.settings.expiresAt - this.serverNow() > RENEW_BEFORE_MS) {
      return this.settings;
    }
    return this.renew();
  };

  renew = () => {
    this.fetching ??= this.fetch().finally(() => (this.fetching = undefined));
    return this.fetching;
  };

  private async fetch() {
    const {now, ...settings} = await askServer('getIceSettings', {});
    this.clockOffset = now - Date.now();
    this.settings = settings;
    return settings;
  }
}
