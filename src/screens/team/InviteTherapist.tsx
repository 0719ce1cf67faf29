import {useState} from 'react';
import {disciplineFacts, DISCIPLINES, type Discipline} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  ChoiceRow,
  Column,
  IconDisc,
  Loaded,
  Problem,
  Screen,
  seatIcons,
} from '../../components';
import {useAction} from '../../context/hooks';
import {useRoster} from '../../context/Team';
import {createInvite} from '../../services/teams/invites';
import type {RouteProps} from '../../types/routes';

export function InviteTherapist({navigation, route}: RouteProps<'InviteTherapist'>) {
  const {teamId} = route.params;
  const roster = useRoster(teamId);
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const inviting = useAction(async () => {
    const invite = await createInvite(teamId, {role: 'therapist', discipline});
    navigation.replace('InviteCode', {invite, patientName: roster.value!.team.patientName});
  });
  const actions = (
    <>
      <Problem text={inviting.problem} />
      <Button
        label="Make a code"
        icon="ticket"
        shape="tall"
        disabled={!discipline}
        busy={inviting.busy}
        onPress={inviting.run}
      />
    </>
  );
  return (
    <Screen
      header={<BackBar title="Invite a therapist" subtitle={roster.value?.team.patientName} />}
      actions={actions}>
      <Loaded data={roster}>
        {({members}) => (
          <Card title="Which discipline?" aside="One of each">
            <Column role="radiogroup" aria-label="Discipline" gap="xs">
              {DISCIPLINES.map(id => {
                const holder = members.find(member => member.discipline === id);
                return (
                  <ChoiceRow
                    key={id}
                    title={disciplineFacts[id].label}
                    detail={holder && `Filled by ${holder.displayName}`}
                    leading={<IconDisc icon={seatIcons[id]} tint={id} />}
                    chosen={id === discipline}
                    onChoose={() => {
                      setDiscipline(id);
                      inviting.clear();
                    }}
                  />
                );
              })}
            </Column>
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
