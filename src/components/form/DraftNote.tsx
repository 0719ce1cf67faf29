import {useState} from 'react';
import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {Button} from '../Button';
import {Callout} from '../Callout';
import {ConfirmDialog} from '../Dialog';

/** Keeps a draft that has come back from passing for what is saved. */
export function DraftNote({form}: {form: {wasDrafted: boolean; discardDraft(): void}}) {
  const navigation = useNavigation();
  const {name, params} = useRoute();
  const [asking, setAsking] = useState(false);
  const startAfresh = () => {
    form.discardDraft();
    navigation.dispatch(StackActions.replace(name, params));
  };
  return (
    form.wasDrafted && (
      <Callout tone="warning" icon="create" text="You did not save this last time.">
        <Button label="Discard" icon="arrow-undo" kind="outlined" onPress={() => setAsking(true)} />
        {asking && (
          <ConfirmDialog
            title="Discard it?"
            text="Only what you did not save goes."
            confirmLabel="Yes, discard"
            onConfirm={startAfresh}
            onClose={() => setAsking(false)}
          />
        )}
      </Callout>
    )
  );
}
