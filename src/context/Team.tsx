import {createContext, useContext, useEffect, useMemo, useState, type ReactNode} from 'react';
import {findMember, type Roster} from '@rallykin/core';
import {liveMemberRow, liveRoster} from '../services/teams/teams';
import {useAccount} from './Account';
import {useLive} from './hooks';

interface CurrentTeam {
  /** The team whose home is showing. Null on a therapist's own home, and with no team. */
  teamId: string | null;
  /** The teams in which this person is the patient or family. */
  personalTeamIds: string[];
  switchTo(teamId: string | null): void;
}

const CurrentTeamContext = createContext<CurrentTeam | null>(null);

export function CurrentTeamProvider({children}: {children: ReactNode}) {
  const {role, seats} = useAccount().user;
  const [chosen, switchTo] = useState<string | null>(null);
  const current = useMemo(() => {
    const personalTeamIds = Object.keys(seats)
      .filter(id => seats[id]!.role !== 'therapist')
      .sort();
    const ownTeamId = personalTeamIds.find(id => seats[id]!.role === 'patient');
    const usual = role === 'therapist' ? null : (ownTeamId ?? personalTeamIds[0] ?? null);
    const teamId = chosen && personalTeamIds.includes(chosen) ? chosen : usual;
    return {teamId, personalTeamIds, switchTo};
  }, [role, seats, chosen]);
  return <CurrentTeamContext value={current}>{children}</CurrentTeamContext>;
}

export const useCurrentTeam = () => useContext(CurrentTeamContext)!;

/** A team and its members. Their keys are pinned as they are first seen. */
export function useRoster(teamId: string) {
  const {pins} = useAccount();
  const roster = useLive(liveRoster(teamId));
  const members = roster.value?.members;
  useEffect(() => {
    pins.pinNewcomers(members ?? []);
  }, [pins, members]);
  return roster;
}

/** Also finds someone who has left the team. */
export function useMember(roster: Roster, userId: string) {
  const active = findMember(roster, userId);
  return useLive(active ? null : liveMemberRow(roster.team.id, userId)).value ?? active;
}
