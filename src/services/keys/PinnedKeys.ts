import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {Store, version, type TeamMember} from '@rallykin/core';

/** By user id: the key that this phone first saw, or that its owner has since accepted. */
const storedPins = z.object({
  v: version,
  pins: z.record(z.string(), z.object({publicKey: z.string(), compared: z.boolean()})),
});
type Pins = z.infer<typeof storedPins>['pins'];

type KeyHolder = Pick<TeamMember, 'userId' | 'publicKey'>;

/** A `changed` key is used, with a notice. It is `blocked` if the old one had been compared. */
export type KeyTrust = 'seen' | 'compared' | 'changed' | 'blocked';

const storageKey = (userId: string) => `rallykin/v1/pinnedKeys/${userId}`;

export class PinnedKeys extends Store<Pins> {
  static async open(userId: string) {
    const json = await AsyncStorage.getItem(storageKey(userId));
    return new PinnedKeys(userId, json ? storedPins.parse(JSON.parse(json)).pins : {});
  }

  private constructor(
    private readonly ownerId: string,
    pins: Pins,
  ) {
    super(pins);
  }

  trustIn({userId, publicKey}: KeyHolder): KeyTrust {
    const pin = this.get()[userId];
    if (!pin || pin.publicKey === publicKey) {
      return pin?.compared ? 'compared' : 'seen';
    }
    return pin.compared ? 'blocked' : 'changed';
  }

  /** Those to whom something new may be sealed. */
  unblocked<Person extends KeyHolder>(people: Person[]) {
    return people.filter(person => this.trustIn(person) !== 'blocked');
  }

  async pinNewcomers(people: KeyHolder[]) {
    const newcomers = people.filter(({userId}) => userId !== this.ownerId && !this.get()[userId]);
    if (newcomers.length > 0) {
      await this.pin(newcomers, false);
    }
  }

  accept(person: KeyHolder, {compared}: {compared: boolean}) {
    return this.pin([person], compared);
  }

  private pin(people: KeyHolder[], compared: boolean) {
    this.update(
      Object.fromEntries(people.map(({userId, publicKey}) => [userId, {publicKey, compared}])),
    );
    return AsyncStorage.setItem(storageKey(this.ownerId), JSON.stringify({v: 1, pins: this.get()}));
  }
}
