import {useMemo, useState} from 'react';
import {dayAt, foldForSearch, zoneOf, type Team} from '@rallykin/core';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useClock} from '../../context/Rehab';
import {liveSummaries, liveTeams, liveTeamsEver} from '../../services/teams/teams';

/** By name, with those who have left at the end. */
const inListOrder = (teams: Team[]) =>
  teams
    .map(team => ({team, place: `${team.status} ${foldForSearch(team.patientName)}`}))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({team}) => team);

export function useCaseload() {
  const {id, seats} = useAccount().user;
  const now = useClock();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const current = useLive(liveTeams(id));
  const ever = useLive(showsEarlier ? liveTeamsEver(id) : null);
  const teams = ever.value || ever.error ? ever : current;
  // Firestore answers its queries together, so asking for these first would hold back the names.
  const allSummaries = useLive(teams.value ? liveSummaries(id) : null).value;
  const caseload = useMemo(
    () =>
      teams.value && inListOrder(teams.value.filter(team => seats[team.id]?.role === 'therapist')),
    [teams.value, seats],
  );
  const summaries = useMemo(
    () => new Map(allSummaries?.map(summary => [summary.id, summary])),
    [allSummaries],
  );
  const loggedToday = useMemo(() => {
    const zones = [...new Set(caseload?.map(zoneOf))];
    const todays = new Map(zones.map(zone => [zone, dayAt(now, zone)]));
    return caseload?.filter(
      team => summaries.get(team.id)?.lastJournalDay === todays.get(zoneOf(team)),
    ).length;
  }, [caseload, summaries, now]);
  const seatCount = Object.values(seats).filter(({role}) => role === 'therapist').length;
  const earlier = {
    count: caseload ? seatCount - caseload.length : 0,
    busy: showsEarlier,
    show: () => setShowsEarlier(true),
  };
  return {teams, caseload, summaries, loggedToday: allSummaries && loggedToday, now, earlier};
}
