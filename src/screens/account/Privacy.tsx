import {Linking} from 'react-native';
import {AppText, BackBar, Button, Card, Point, Problem, Screen} from '../../components';
import {useAction} from '../../context/hooks';
import {backend} from '../../services/backend/firebase';

export function Privacy() {
  const {privacyUrl} = backend();
  const opening = useAction((url: string) => Linking.openURL(url));
  return (
    <Screen
      header={<BackBar title="Privacy" />}
      actions={
        Boolean(privacyUrl) && (
          <Button
            label="Your clinic’s privacy notice"
            icon="open"
            kind="outlined"
            onPress={() => opening.run(privacyUrl!)}
          />
        )
      }>
      <Card title="End-to-end encrypted">
        <AppText>Only the phones that they are meant for can open these.</AppText>
        <Point icon="videocam" tint="success" text="Calls" />
        <Point icon="chatbubbles" tint="success" text="Messages" />
        <Point icon="images" tint="success" text="Photos, videos and PDFs" />
      </Card>
      <Card title="Not end-to-end encrypted">
        <AppText>
          Only your team sees these in the app. Whoever runs the server can read them too.
        </AppText>
        <Point icon="person" tint="warning" text="Names, date of birth and condition" />
        <Point
          icon="book"
          tint="warning"
          text="Exercise titles and instructions, programs, logs and journal text"
        />
        <Point icon="time" tint="warning" text="Who called or wrote to whom, and when" />
      </Card>
      <Problem text={opening.problem} />
    </Screen>
  );
}
