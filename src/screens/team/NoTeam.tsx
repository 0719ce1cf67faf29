import {useNavigation} from '@react-navigation/native';
import {BrandBar, Button, Explanation, Screen} from '../../components';

export function NoTeam() {
  const {navigate} = useNavigation();
  const actions = (
    <>
      <Button
        label="Enter a code"
        icon="ticket"
        shape="tall"
        onPress={() => navigate('EnterCode')}
      />
      <Button label="Profile" icon="person" kind="outlined" onPress={() => navigate('Profile')} />
    </>
  );
  return (
    <Screen header={<BrandBar />} actions={actions}>
      <Explanation
        icon="people"
        title="You are not in a team"
        text="To join one, ask the patient or their therapist for a code."
      />
    </Screen>
  );
}
