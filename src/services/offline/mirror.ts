import AsyncStorage from '@react-native-async-storage/async-storage';
import {takingTurns} from '@rallykin/core';

/** A team's id, "own", or "lists" for those that span teams; and a name within it. */
export type MirrorPlace = [scope: string, name: string];

/** The one place that the server cannot fill again. */
export const DRAFTS: MirrorPlace = ['own', 'drafts'];

const ROOT = 'rallykin/v1/mirror/';
const OWNER = 'rallykin/v1/mirrorOwner';
// At most 600 kB as UTF-8. Android cannot read back a value near 2 MB.
const PAGE_LENGTH = 200_000;

function paginate(json: string) {
  const pages = [];
  for (let start = 0; start < json.length;) {
    const splitsAPair = json.codePointAt(start + PAGE_LENGTH - 1)! > 0xffff;
    const end = start + PAGE_LENGTH + Number(splitsAPair);
    pages.push(json.slice(start, end));
    start = end;
  }
  return pages;
}

/** The signed-in account's last answers from the server, kept so that the app opens offline. */
class Mirror {
  private readonly inTurn = takingTurns();
  private ownerId: string | null = null;
  private teamIds?: string[];

  /** Who was signed in when the app last ran. Firebase would ask the network before saying. */
  async resume() {
    this.ownerId = await AsyncStorage.getItem(OWNER).catch(() => null);
    return this.ownerId;
  }

  /** Wipes everyone else's. */
  belongTo(ownerId: string | null) {
    if (ownerId !== this.ownerId) {
      this.teamIds = undefined;
    }
    this.ownerId = ownerId;
    return this.inTurn(async () => {
      await (ownerId ? AsyncStorage.setItem(OWNER, ownerId) : AsyncStorage.removeItem(OWNER));
      await this.sweep();
    });
  }

  /** Wipes every other team's. */
  async keepTeams(teamIds: string[]) {
    const lost = this.teamIds?.filter(id => !teamIds.includes(id)) ?? [];
    this.teamIds = teamIds;
    await this.inTurn(() => this.sweep());
    if (lost.length > 0) {
      await this.dropFromLists(lost);
    }
  }

  clear = () => this.inTurn(() => this.sweep(key => key.startsWith(this.keyOf(DRAFTS))));

  /** Undefined if there is none. A damaged one is as good as none: the server has the truth. */
  read<T>(place: MirrorPlace): Promise<T | undefined> {
    const key = this.keyOf(place);
    return this.inTurn(async () => {
      const keys = await this.pageKeys(key);
      const pages = await AsyncStorage.getMany(keys);
      return JSON.parse(keys.map(one => pages[one]).join(''));
    }).catch(() => undefined);
  }

  write(place: MirrorPlace, value: unknown) {
    const key = this.keyOf(place);
    return this.inTurn(async () => {
      if (this.keeps(key)) {
        const pages = paginate(JSON.stringify(value));
        const surplus = (await this.pageKeys(key)).slice(pages.length);
        const entries = pages.map((page, index) => [`${key}/${index}`, page]);
        await AsyncStorage.setMany({[key]: String(pages.length), ...Object.fromEntries(entries)});
        await AsyncStorage.removeMany(surplus);
      }
    });
  }

  private keyOf = (place: MirrorPlace) => `${ROOT}${this.ownerId}/${place.join('/')}`;

  private async dropFromLists(teamIds: string[]) {
    const names = (await AsyncStorage.getAllKeys()).flatMap(
      key => /\/lists\/(\w+)$/.exec(key)?.[1] ?? [],
    );
    for (const name of names) {
      const records = (await this.read<{id: string; teamId?: string}[]>(['lists', name])) ?? [];
      await this.write(
        ['lists', name],
        records.filter(({id, teamId = id}) => !teamIds.includes(teamId)),
      );
    }
  }

  private async pageKeys(key: string) {
    return Array.from(
      {length: Number(await AsyncStorage.getItem(key))},
      (_, page) => `${key}/${page}`,
    );
  }

  private keeps(key: string) {
    const [ownerId, scope = ''] = key.slice(ROOT.length).split('/');
    return (
      ownerId === this.ownerId &&
      (scope === 'own' || scope === 'lists' || (this.teamIds?.includes(scope) ?? true))
    );
  }

  private async sweep(keeps = (key: string) => this.keeps(key)) {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(keys.filter(key => key.startsWith(ROOT) && !keeps(key)));
  }
}

export const mirror = new Mirror();
