import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {counted, settingLabels} from '@rallykin/core';
import {
  AppText,
  BackBar,
  BrandBar,
  Button,
  Callout,
  Card,
  ConfirmDialog,
  IconDisc,
  ListRow,
  Nameplate,
  Screen,
  SeatBadge,
} from '../../components';
import {useAccount, useUnsent} from '../../context/Account';
import {useLive, useStore} from '../../context/hooks';
import {liveTherapistProfile} from '../../services/account/account';
import {signOutAndTidy} from '../../services/account/leaving';
import {liveBackups} from '../../services/keys/recovery';
import {RefusedWork} from './RefusedWork';

const links = [
  {route: 'EditName', icon: 'pencil', title: 'Change my name'},
  {route: 'CameraTest', icon: 'videocam', title: 'Test my camera and sound'},
  {route: 'EnterCode', icon: 'ticket', title: 'Enter a code'},
  {route: 'Advice', icon: 'medkit', title: 'Clinical advice notice'},
  {route: 'Privacy', icon: 'lock-closed', title: 'What is encrypted'},
  {route: 'RecoveryCode', icon: 'key', title: 'My recovery code'},
] as const;

function ProfileCards() {
  const navigation = useNavigation();
  const account = useAccount();
  const {user, keyring} = account;
  const unsentCount = useUnsent().filter(({kind}) => kind !== 'tidying').length;
  const backups = useLive(liveBackups(user.id)).value;
  useStore(keyring);
  const profile = useLive(user.role === 'therapist' ? liveTherapistProfile(user.id) : null).value;
  const [signingOut, setSigningOut] = useState(false);
  return (
    <>
      <Card>
        <Nameplate name={user.displayName}>
          <AppText variant="small" color="textMuted">
            {user.email}
          </AppText>
          {profile && <SeatBadge seat={{role: 'therapist', discipline: profile.discipline}} />}
        </Nameplate>
        {profile && (
          <ListRow
            leading={<IconDisc icon="ribbon" />}
            title={`${profile.regBody} ${profile.regNumber}`}
            detail={`${settingLabels[profile.setting]} · Self-declared`}
            onPress={() => navigation.navigate('TherapistRegistration', {profile})}
          />
        )}
      </Card>
      <RefusedWork />
      <Card>
        {links.map(({route, icon, title}) => (
          <ListRow
            key={route}
            title={title}
            leading={<IconDisc icon={icon} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        {backups?.some(({publicKey}) => !keyring.holds(publicKey)) && (
          <ListRow
            title="Enter an earlier recovery code"
            leading={<IconDisc icon="lock-open" />}
            onPress={() => navigation.navigate('Recover')}
          />
        )}
        <ListRow
          title="Delete my account"
          leading={<IconDisc icon="trash" tint="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Button
        label="Sign out"
        icon="log-out-outline"
        kind="outlined"
        onPress={() => setSigningOut(true)}
      />
      {signingOut && (
        <ConfirmDialog
          title="Sign out?"
          text="Calls will not ring here. You will need your password to come back."
          confirmLabel="Yes, sign out"
          onConfirm={() => signOutAndTidy(account)}
          onClose={() => setSigningOut(false)}>
          {unsentCount > 0 && (
            <Callout
              tone="warning"
              text={`${counted(unsentCount, 'thing is', 'things are')} not sent yet. Sending carries on when you next sign in on this phone.`}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

export const Profile = () => (
  <Screen header={<BackBar title="Profile" />}>
    <ProfileCards />
  </Screen>
);

export const ProfileTab = () => (
  <Screen header={<BrandBar />}>
    <ProfileCards />
  </Screen>
);
