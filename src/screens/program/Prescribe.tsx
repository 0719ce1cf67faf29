import {prescription} from '@rallykin/core';
import {toast} from '../../components';
import {useAccount, useUnsent} from '../../context/Account';
import {useLibrary} from '../../context/Rehab';
import {PlainProblem} from '../../services/backend/problems';
import {prescribe, reviseItem} from '../../services/program/program';
import type {RouteProps} from '../../types/routes';
import {ownedId} from '../../utils/ids';
import {PrescriptionForm, usualPrescription} from './PrescriptionForm';
import {WithItem, WithRehab} from './WithRehab';

export function Prescribe({navigation, route}: RouteProps<'Prescribe'>) {
  const {teamId, exerciseId} = route.params;
  const account = useAccount();

  const exercise = useLibrary().value?.find(one => one.id === exerciseId);
  const isUnsent = useUnsent('exercise').some(job => job.id === exerciseId);
  const title = exercise?.title ?? 'Prescribe';
  return (
    <WithRehab teamId={teamId} title={title}>
      {rehab => (
        <PrescriptionForm
          rehab={rehab}
          title={title}
          // A save that landed unconfirmed raises the count, so its draft is not taken up again.
          draft={`${exerciseId} ${rehab.items.filter(item => item.exerciseId === exerciseId).length}`}
          initial={usualPrescription(rehab.today)}
          onSave={async (dose, attemptId) => {
            const id = ownedId(account.user.id, attemptId);
            if (!exercise || isUnsent) {
              throw new PlainProblem(
                'This exercise has not been sent yet. Check it in your library.',
              );
            }
            await prescribe(account, exercise, {id, teamId, ...dose}, rehab.today);
            toast('Added to the program');
            navigation.pop(2);
          }}
        />
      )}
    </WithRehab>
  );
}

export const ChangeItem = ({navigation, route}: RouteProps<'ChangeItem'>) => (
  <WithItem {...route.params} title="Change exercise">
    {(rehab, item) => (
      <PrescriptionForm
        rehab={rehab}
        title={item.title}
        // Once it has started, a drafted start date could be neither seen nor saved.
        draft={`${item.id} ${item.startDate < rehab.today}`}
        initial={prescription.parse(item)}
        onSave={async dose => {
          await reviseItem(item, dose, rehab.today);
          toast('Program changed');
          navigation.goBack();
        }}
      />
    )}
  </WithItem>
);
