import {useEffect, useRef} from 'react';
import {takingTurns, unawaited} from '@rallykin/core';
import {unsentFiles} from '../services/account/account';
import {forwardAfterChanges} from '../services/files/keyRounds';
import {startDeliveries} from '../services/offline/courier';
import {liveTeams} from '../services/teams/teams';
import {useAccount} from './Account';
import {useLive, useOnline} from './hooks';
import type {Rehab} from './Rehab';

// Old copies are dropped before any is fetched, and files are fetched one at a time.
const inTurn = takingTurns();

/** What a signed-in phone does unasked: send its outbox, pass file keys on, and drop old copies. */
export function Housekeeping() {
  const account = useAccount();
  const latest = useRef(account);
  const online = useOnline();
  const teams = useLive(liveTeams(account.user.id)).value;

  useEffect(() => {
    latest.current = account;
  });
  useEffect(() => startDeliveries(() => latest.current), []);
  useEffect(() => {
    if (online && teams) {
      unawaited(forwardAfterChanges(latest.current, teams));
    }
  }, [online, teams]);
  useEffect(() => {
    const {current} = latest;
    unawaited(inTurn(() => current.vault.dropCopies('old', unsentFiles(current))));
  }, []);
  return null;
}

/** Fetches the files of the running program, so that they open with no network. */
export function useFilesKeptOffline(rehab?: Rehab) {
  const {vault} = useAccount();
  const online = useOnline();
  const running =
    rehab?.items.filter(({status, endedOn}) => status === 'active' && endedOn >= rehab.today) ?? [];
  const wanted = JSON.stringify(running.flatMap(({attachments}) => attachments));
  useEffect(() => {
    const signal = {aborted: !online};
    for (const file of JSON.parse(wanted)) {
      unawaited(inTurn(() => vault.download(file, {signal})));
    }
    return () => {
      signal.aborted = true;
    };
  }, [vault, online, wanted]);
}
