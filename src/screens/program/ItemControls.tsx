import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {ProgramItem} from '@rallykin/core';
import {Button, ConfirmDialog, Problem, Row} from '../../components';
import {useAction} from '../../context/hooks';
import {reviseItem} from '../../services/program/program';

/** What an item's own therapist can do with it. */
export function ItemControls({item, today}: {item: ProgramItem; today: string}) {
  const navigation = useNavigation();
  const [removing, setRemoving] = useState(false);
  const isPaused = item.status === 'paused';
  const pausing = useAction(() =>
    reviseItem(item, {status: isPaused ? 'active' : 'paused'}, today),
  );
  const remove = async () => {
    await reviseItem(item, {status: 'ended'}, today);
    navigation.goBack();
  };
  if (item.status === 'ended' && !removing) {
    return null;
  }
  return (
    <>
      <Problem text={pausing.problem} />
      <Button
        label="Change"
        icon="pencil"
        onPress={() => navigation.navigate('ChangeItem', {teamId: item.teamId, itemId: item.id})}
      />
      <Row spread>
        <Button
          label="Remove"
          icon="trash"
          kind="dangerOutlined"
          shape="half"
          onPress={() => setRemoving(true)}
        />
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          kind="outlined"
          shape="half"
          busy={pausing.busy}
          onPress={pausing.run}
        />
      </Row>
      {removing && (
        <ConfirmDialog
          title={`Remove “${item.title}”?`}
          text="It stops from today. Its logs stay in the journal."
          confirmLabel="Yes, remove"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
