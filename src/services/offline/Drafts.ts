import {unawaited, type Sealed} from '@rallykin/core';
import type {KeyPairs} from '../keys/KeyPairs';
import {DRAFTS, mirror} from './mirror';

const KEEP_MS = 7 * 24 * 3_600_000;

interface Draft {
  teamId?: string;
  /** Only the fields that were edited, so that the rest follow the record. */
  values?: object;
  attemptId?: string;
  editedAt: number;
}

/** What has been typed into forms and not saved. It is sealed, because it includes messages. */
export class Drafts {
  static async open(keyring: KeyPairs) {
    const kept = await mirror.read<Sealed & {ownKey: string}>(DRAFTS);
    const entries = (kept && keyring.unsealOwn(kept, kept.ownKey)) as [string, Draft][] | null;
    const drafts = new Drafts(keyring, new Map(entries));
    drafts.deleteWhere(({editedAt}) => Date.now() - editedAt >= KEEP_MS);
    return drafts;
  }

  private constructor(
    private readonly keyring: KeyPairs,
    private readonly byForm: Map<string, Draft>,
  ) {}

  get = (form: string) => this.byForm.get(form);

  amend(form: string, {values, ...rest}: Omit<Draft, 'editedAt'>) {
    const draft = this.get(form);
    const editedAt = Date.now();
    this.byForm.set(form, {...draft, ...rest, values: {...draft?.values, ...values}, editedAt});
    this.save();
  }

  delete(form: string) {
    this.byForm.delete(form);
    this.save();
  }

  keepTeams(teamIds: string[]) {
    this.deleteWhere(({teamId}) => teamId !== undefined && !teamIds.includes(teamId));
  }

  private deleteWhere(isUnwanted: (draft: Draft) => boolean) {
    this.byForm.forEach((draft, form) => isUnwanted(draft) && this.delete(form));
  }

  private save() {
    const ownKey = Object.keys(this.keyring.get()).pop()!;
    const sealed = this.byForm.size > 0 && this.keyring.sealOwn([...this.byForm], ownKey);
    unawaited(mirror.write(DRAFTS, sealed ? {v: 1, ownKey, ...sealed} : null));
  }
}
