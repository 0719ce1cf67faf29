import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {dateOfBirthBoxes, patientDetails} from '@rallykin/core';
import {
  BackBar,
  Button,
  Card,
  NameField,
  Problem,
  Screen,
  TextField,
  useCheckedForm,
  useDraft,
} from '../../components';
import {addPatient} from '../../services/teams/teams';
import type {RouteProps} from '../../types/routes';
import {DateOfBirthField} from './DateOfBirthField';

const patientForm = patientDetails.extend({dateOfBirth: dateOfBirthBoxes});

const blank = {
  patientName: '',
  dateOfBirth: {day: '', month: '', year: ''},
  conditionCode: null,
  conditionTitle: '',
};

export function AddPatient({navigation}: RouteProps<'AddPatient'>) {
  const [teamId] = useState(() => uuid());
  const form = useCheckedForm(patientForm, blank, async details => {
    const invite = await addPatient({teamId, ...details});
    dropDraft();
    navigation.replace('InviteCode', {invite, patientName: details.patientName});
  });
  const dropDraft = useDraft('new patient', form);
  return (
    <Screen
      header={<BackBar title="New patient" />}
      actions={
        <Button label="Save" icon="checkmark" shape="tall" busy={form.busy} onPress={form.submit} />
      }>
      <Card title="Who is the patient?">
        <NameField
          control={form.control}
          name="patientName"
          label="Patient’s name"
          autoComplete="off"
        />
        <DateOfBirthField control={form.control} name="dateOfBirth" />
        <TextField
          control={form.control}
          name="conditionTitle"
          label="Primary condition (optional)"
          icon="pulse"
        />
        <Problem text={form.problem} />
      </Card>
    </Screen>
  );
}
