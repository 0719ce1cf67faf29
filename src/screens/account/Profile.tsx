import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {settingLabels} from '@rallykin/core';
import {
  AppText,
  BackBar,
  BrandBar,
  Button,
  Card,
  ConfirmDialog,
  IconDisc,
  ListRow,
  Nameplate,
  Screen,
  SeatBadge,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {liveTherapistProfile} from '../../services/account/account';
import {signOut} from '../../services/account/signIn';

const links = [
  {route: 'EditName', icon: 'pencil', title: 'Change my name'},
  {route: 'CameraTest', icon: 'videocam', title: 'Test my camera and sound'},
  {route: 'EnterCode', icon: 'ticket', title: 'Enter a code'},
  {route: 'Advice', icon: 'medkit', title: 'Clinical advice notice'},
] as const;

function ProfileCards() {
  const navigation = useNavigation();
  const {user} = useAccount();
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
          />
        )}
      </Card>
      <Card>
        {links.map(({route, icon, title}) => (
          <ListRow
            key={route}
            title={title}
            leading={<IconDisc icon={icon} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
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
          onConfirm={signOut}
          onClose={() => setSigningOut(false)}
        />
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
