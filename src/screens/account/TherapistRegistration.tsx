import {disciplineFacts, DISCIPLINES, settingLabels, therapistRegistration} from '@rallykin/core';
import {
  Button,
  Card,
  DraftNote,
  NameField,
  Problem,
  Screen,
  SelectField,
  TextField,
  useDraftedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import {registerTherapist} from '../../services/account/account';
import {LookScope} from '../../theme';
import type {RouteProps} from '../../types/routes';
import {SetUpOrBackBar} from './SetUpBar';

const disciplineLabels = Object.fromEntries(DISCIPLINES.map(id => [id, disciplineFacts[id].label]));

export function TherapistRegistration({navigation, route}: RouteProps<'TherapistRegistration'>) {
  const profile = route.params?.profile;
  const {displayName, role} = useAccount().user;
  const form = useDraftedForm(
    {name: 'registration'},
    therapistRegistration,
    {displayName, regBody: 'HCPC', ...profile},
    async clean => {
      await registerTherapist(clean);

      if (role) {
        navigation.goBack();
      }
    },
  );

  const {control} = form;
  const actions = (
    <>
      <Button
        label={profile ? 'Save' : 'Register'}
        shape="tall"
        busy={form.busy}
        onPress={form.submit}
      />
      {!navigation.canGoBack() && (
        <Button
          label="I am not a therapist"
          kind="plain"
          onPress={() => navigation.replace('EnterCode')}
        />
      )}
    </>
  );
  return (
    <LookScope density="compact">
      <Screen header={<SetUpOrBackBar title="Therapist registration" />} actions={actions}>
        <DraftNote form={form} />
        <Card title="About your practice">
          <NameField control={control} name="displayName" label="Your name" autoComplete="name" />
          {!profile && (
            <SelectField
              control={control}
              name="discipline"
              label="Discipline"
              hint="This cannot be changed later."
              options={disciplineLabels}
            />
          )}
          <TextField control={control} name="regBody" label="Registration body" icon="ribbon" />
          <TextField
            control={control}
            name="regNumber"
            label="Registration number"
            hint="Teams see it marked as self-declared."
            icon="id-card"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SelectField control={control} name="setting" label="Setting" options={settingLabels} />
          <Problem text={form.problem} />
        </Card>
      </Screen>
    </LookScope>
  );
}
