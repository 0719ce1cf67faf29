import {ScrollView} from 'react-native';
import {AppText, Heading, ListRow, MemberDisc} from '../../components';
import type {CallPerson} from '../../services/calls/callPeople';
import {radius, space, themedStyles} from '../../theme';
import {LEAST_PICTURE_HEIGHT} from './CallLayout';
import {standingWords} from './callWords';

export function PersonRow({person, onPress}: {person: CallPerson; onPress?(): void}) {
  const {member, standing, media} = person;
  const devices =
    standing === 'connected' ? [media?.muted && 'muted', !media?.cameraOn && 'camera off'] : [];
  return (
    <ListRow
      leading={<MemberDisc member={member} />}
      title={member.displayName}
      detail={[standingWords[standing], ...devices].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

/** Takes the large tile's place while nobody else is in the call. */
export function Waiting({people}: {people: CallPerson[]}) {
  const styles = useStyles();
  const isRinging = people.length === 0 || people.some(({standing}) => standing === 'ringing');
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      style={styles.panel}
      contentContainerStyle={styles.content}>
      <Heading>{isRinging ? 'Calling…' : 'Nobody else is here'}</Heading>
      <AppText color="textMuted">A phone rings only while Rallykin is open on it.</AppText>
      {people.map(person => (
        <PersonRow key={person.member.userId} person={person} />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  // It grows from this. Inside a scroll view, a phone would ignore flexBasis.
  panel: {height: LEAST_PICTURE_HEIGHT, borderRadius: radius.large, backgroundColor: colors.card},
  content: {padding: space.l, gap: space.s},
}));
