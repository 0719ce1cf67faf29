import {useEffect, useRef} from 'react';
import {CommonActions, useNavigationContainerRef} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {toast} from '../components';
import {useAccount} from '../context/Account';
import {useSwitchboard} from '../context/Calls';
import {useStoreField} from '../context/hooks';
import {useCurrentTeam} from '../context/Team';
import {Advice} from '../screens/account/Advice';
import {DeleteAccount} from '../screens/account/DeleteAccount';
import {EditName} from '../screens/account/EditName';
import {Privacy} from '../screens/account/Privacy';
import {Profile} from '../screens/account/Profile';
import {Recover} from '../screens/account/Recover';
import {RecoveryCode} from '../screens/account/RecoveryCode';
import {TherapistRegistration} from '../screens/account/TherapistRegistration';
import {Call} from '../screens/call/Call';
import {CameraTest} from '../screens/call/CameraTest';
import {Photo} from '../screens/journal/Photo';
import {WriteEntry} from '../screens/journal/WriteEntry';
import {ExerciseEditor} from '../screens/library/ExerciseEditor';
import {ChooseExercise} from '../screens/library/Library';
import {Conversation} from '../screens/messages/Conversation';
import {PatientDetail} from '../screens/patients/PatientDetail';
import {AddPatient, CorrectPatient} from '../screens/patients/PatientForm';
import {Item} from '../screens/program/Item';
import {ChangeItem, Prescribe} from '../screens/program/Prescribe';
import {EnterCode} from '../screens/team/EnterCode';
import {InviteCode} from '../screens/team/InviteCode';
import {InviteTherapist} from '../screens/team/InviteTherapist';
import {Member} from '../screens/team/Member';
import {SwitchTeam} from '../screens/team/SwitchTeam';
import {LogExercise} from '../screens/today/LogExercise';
import {Notices} from '../screens/today/Notices';
import {Week} from '../screens/today/Week';
import {LookScope} from '../theme';
import type {StackRoutes} from '../types/routes';
import {Flow, Route} from './Flow';
import {Home} from './Home';

type Navigation = ReturnType<typeof useNavigationContainerRef<StackRoutes>>;

/** A call covers whatever screen is open, and uncovers it, unchanged, when it is over. */
function useCallOnTop(navigation: Navigation) {
  const switchboard = useSwitchboard();
  const incoming = useStoreField(switchboard, 'incoming');
  const hasCall = Boolean(useStoreField(switchboard, 'visit') ?? incoming);
  useEffect(() => {
    if (hasCall) {
      Keyboard.dismiss();
      navigation.navigate('Call');
    }
  }, [hasCall, navigation]);
  return hasCall;
}

function useClosingOfLostTeams(navigation: Navigation) {
  const {seats} = useAccount().user;
  const seatsBefore = useRef(seats);
  useEffect(() => {
    const lost = Object.keys(seatsBefore.current).filter(teamId => !seats[teamId]);
    seatsBefore.current = seats;
    if (lost.length > 0) {
      toast('You are no longer in that team');
      const state = navigation.getRootState()!;
      const routes = state.routes.filter(
        ({params}) => !lost.includes((params as {teamId?: string})?.teamId ?? ''),
      );
      navigation.dispatch(CommonActions.reset({...state, routes, index: routes.length - 1}));
    }
  }, [seats, navigation]);
}

export function MainFlow() {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const {role} = useAccount().user;
  const isAtWork = useCurrentTeam().teamId === null && role === 'therapist';
  const hasCall = useCallOnTop(navigation);
  useClosingOfLostTeams(navigation);
  return (
    <LookScope density={isAtWork ? 'compact' : 'roomy'}>
      <Flow ref={navigation}>
        <Route name="Home" component={Home} />
        <Route name="SwitchTeam" component={SwitchTeam} />
        <Route name="Profile" component={Profile} />
        <Route name="EditName" component={EditName} />
        <Route name="Advice" component={Advice} />
        <Route name="Privacy" component={Privacy} />
        <Route name="RecoveryCode" component={RecoveryCode} />
        <Route name="Recover" component={Recover} />
        <Route name="DeleteAccount" component={DeleteAccount} />
        <Route name="TherapistRegistration" component={TherapistRegistration} />
        <Route name="EnterCode" component={EnterCode} />
        <Route name="AddPatient" component={AddPatient} />
        <Route name="CorrectPatient" component={CorrectPatient} />
        <Route name="PatientDetail" component={PatientDetail} />
        <Route name="InviteTherapist" component={InviteTherapist} />
        <Route name="InviteCode" component={InviteCode} />
        <Route name="Member" component={Member} />
        <Route name="Conversation" component={Conversation} />
        <Route name="ExerciseEditor" component={ExerciseEditor} />
        <Route name="ChooseExercise" component={ChooseExercise} />
        <Route name="Prescribe" component={Prescribe} />
        <Route name="Item" component={Item} />
        <Route name="ChangeItem" component={ChangeItem} />
        <Route name="LogExercise" component={LogExercise} />
        <Route name="Week" component={Week} />
        <Route name="Notices" component={Notices} />
        <Route name="WriteEntry" component={WriteEntry} />
        <Route name="Photo" component={Photo} />
        {/* The two cannot share the camera, so a call closes the test. */}
        {hasCall ? (
          <Route
            name="Call"
            component={Call}
            options={{animation: 'none', gestureEnabled: false}}
          />
        ) : (
          <Route name="CameraTest" component={CameraTest} />
        )}
      </Flow>
    </LookScope>
  );
}
