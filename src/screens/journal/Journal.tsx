import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components';
import {useAccount} from '../../context/Account';
import {useRehab} from '../../context/Rehab';
import {useCurrentTeam} from '../../context/Team';
import {HomeBar} from '../team/HomeBar';
import {JournalList} from './JournalList';

export function Journal() {
  const navigation = useNavigation();
  const teamId = useCurrentTeam().teamId!;
  const isPatient = useAccount().user.seats[teamId]?.role === 'patient';
  return (
    <JournalList header={<HomeBar />} rehab={useRehab(teamId)}>
      {isPatient && (
        <Button
          label="Add an entry"
          icon="happy"
          kind="onBrand"
          onPress={() => navigation.navigate('WriteEntry', {teamId})}
        />
      )}
    </JournalList>
  );
}
