import {useEffect} from 'react';
import {toast} from '../../components';
import {useSwitchboard} from '../../context/Calls';
import {useUnhurried} from '../../context/hooks';
import {isHere} from '../../services/calls/callPeople';
import type {CallVisit} from '../../services/calls/CallVisit';
import {LookScope} from '../../theme';
import {membersOf} from './callWords';
import {DeviceGate} from './DeviceGate';
import {InCall} from './InCall';
import {IncomingCall} from './IncomingCall';
import {JoinFailed, NoRoute} from './JoinTrouble';
import {Preview} from './Preview';

const farewells = {
  ended: 'The call has ended',
  movedToAnotherPhone: 'The call has moved to your other phone',
};

function Visit({visit}: {visit: CallVisit}) {
  const {joined, problem} = useUnhurried(visit);
  const {people} = useUnhurried(visit.room);
  useEffect(
    () => () => {
      const {outcome} = visit.get();
      if (outcome && outcome !== 'left') {
        toast(farewells[outcome]);
      }
    },
    [visit],
  );

  if (problem) {
    return <JoinFailed visit={visit} problem={problem} />;
  }
  const unreachable = people.filter(({standing}) => standing === 'noRoute');
  if (unreachable.length > 0 && !people.some(isHere)) {
    return <NoRoute visit={visit} members={membersOf(unreachable)} />;
  }
  return (
    <DeviceGate
      access={visit.hardware.access}
      title={visit.target.title}
      verb={joined ? 'Carry on' : 'Join'}
      onGoOn={joined ? undefined : visit.join}
      onBack={joined ? visit.hardware.access.goOnWithWhatWorks : visit.leave}>
      <LookScope scheme="dark">
        {joined ? <InCall visit={visit} /> : <Preview visit={visit} />}
      </LookScope>
    </DeviceGate>
  );
}

export function Call() {
  const {visit, incoming} = useUnhurried(useSwitchboard());
  return (
    <LookScope density="roomy">
      {visit ? <Visit visit={visit} /> : incoming && <IncomingCall call={incoming} />}
    </LookScope>
  );
}
