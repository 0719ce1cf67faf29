import {AccountContext, useAccount} from '../context/Account';
import {useAdapters} from '../context/Adapters';
import {CallsProvider} from '../context/Calls';
import {useLive, useStore} from '../context/hooks';
import {Housekeeping} from '../context/housekeeping';
import {CurrentTeamProvider} from '../context/Team';
import {AcknowledgeAdvice} from '../screens/account/Advice';
import {NewPhone} from '../screens/account/NewPhone';
import {Recover} from '../screens/account/Recover';
import {ResetPassword} from '../screens/account/ResetPassword';
import {SignUp} from '../screens/account/SignUp';
import {Starting} from '../screens/account/Starting';
import {TherapistRegistration} from '../screens/account/TherapistRegistration';
import {Welcome} from '../screens/account/Welcome';
import {EnterCode} from '../screens/team/EnterCode';
import {liveAccount} from '../services/account/account';
import {signedInUserId} from '../services/account/signIn';
import {Flow, Route} from './Flow';
import {MainFlow} from './MainFlow';

// Each step follows from the stored account, so a half-finished sign-up resumes where it stopped.
function NextStep() {
  const {user, keyring, signUpPath} = useAccount();
  useStore(keyring);
  if (user.adviceAckAt === null) {
    return (
      <Flow key="advice">
        <Route name="AcknowledgeAdvice" component={AcknowledgeAdvice} />
      </Flow>
    );
  }
  if (!keyring.holds(user.publicKey)) {
    return (
      <Flow key="newPhone">
        <Route name="NewPhone" component={NewPhone} />
        <Route name="Recover" component={Recover} />
      </Flow>
    );
  }
  if (user.role === null) {
    return (
      <Flow key="role" first={signUpPath === 'therapist' ? 'TherapistRegistration' : 'EnterCode'}>
        <Route name="TherapistRegistration" component={TherapistRegistration} />
        <Route name="EnterCode" component={EnterCode} />
      </Flow>
    );
  }
  return (
    <CurrentTeamProvider>
      <CallsProvider>
        <MainFlow />
        <Housekeeping />
      </CallsProvider>
    </CurrentTeamProvider>
  );
}

export function Entrance() {
  const userId = useLive(signedInUserId()).value;
  const {media} = useAdapters();
  const account = useLive(userId ? liveAccount(userId, media) : null);
  if (userId === null) {
    return (
      <Flow>
        <Route name="Welcome" component={Welcome} />
        <Route name="SignUp" component={SignUp} />
        <Route name="ResetPassword" component={ResetPassword} />
      </Flow>
    );
  }
  return account.value ? (
    <AccountContext key={userId} value={account.value}>
      <NextStep />
    </AccountContext>
  ) : (
    <Starting {...account} />
  );
}
