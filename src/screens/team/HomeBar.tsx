import {useNavigation} from '@react-navigation/native';
import {AppText, Avatar, BrandBar, CountDot, Icon, Row, Tappable} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useNotices} from '../../context/Inbox';
import {useCurrentTeam} from '../../context/Team';
import {liveTeam} from '../../services/teams/teams';
import {space, themedStyles} from '../../theme';

function TeamBanner({teamId}: {teamId: string}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {role, seats} = useAccount().user;
  const canSwitch = useCurrentTeam().personalTeamIds.length > 1 || role === 'therapist';
  const team = useLive(liveTeam(teamId)).value;
  const isFamily = seats[teamId]?.role === 'family';
  if (!isFamily && !canSwitch) {
    return null;
  }
  const words = isFamily ? `Supporting ${team?.patientName ?? '…'}` : 'Your own team';
  const banner = (
    <Row gap="s" style={styles.banner}>
      <Icon name="heart" color="onBrandDeep" size={20} />
      <AppText variant="label" color="onBrandDeep" maxFontSizeMultiplier={1.3} style={styles.words}>
        {words}
      </AppText>
      {canSwitch && <Icon name="swap-horizontal" color="onBrandDeep" />}
    </Row>
  );
  return canSwitch ? (
    <Tappable name={`${words}. Switch team`} onPress={() => navigation.navigate('SwitchTeam')}>
      {banner}
    </Tappable>
  ) : (
    banner
  );
}

function Bell({teamId}: {teamId: string}) {
  const navigation = useNavigation();
  const count = useNotices(teamId).unread.length;
  return (
    <Tappable
      name={count > 0 ? `Program changes, ${count} new` : 'Program changes'}
      onPress={() => navigation.navigate('Notices', {teamId})}
      style={useStyles().bell}>
      <Icon name="notifications-outline" color="onBrand" size={28} />
      <CountDot count={count} />
    </Tappable>
  );
}

/** The header of every tab. Patients and family reach Profile from it. */
export function HomeBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {displayName} = useAccount().user;
  const {teamId} = useCurrentTeam();
  return (
    <>
      <BrandBar>
        {teamId && <Bell teamId={teamId} />}
        {teamId && (
          <Tappable
            name="Profile"
            onPress={() => navigation.navigate('Profile')}
            style={styles.profile}>
            <Avatar name={displayName} size={44} />
          </Tappable>
        )}
      </BrandBar>
      {teamId && <TeamBanner teamId={teamId} />}
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  banner: {
    flexGrow: 1,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.brandDeep,
  },
  words: {flex: 1},
  bell: {alignItems: 'center'},
  profile: {alignItems: 'flex-end'},
}));
