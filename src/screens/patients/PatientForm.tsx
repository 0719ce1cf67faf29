import {v5 as uuidFrom} from 'uuid';
import type {z} from 'zod';
import {dateOfBirthBoxes, patientDetails} from '@rallykin/core';
import {
  BackBar,
  Card,
  DraftNote,
  NameField,
  SaveButton,
  Screen,
  toast,
  useDraftedForm,
} from '../../components';
import {addPatient, correctPatient} from '../../services/teams/teams';
import type {RouteProps} from '../../types/routes';
import {ConditionField} from './ConditionField';
import {DateOfBirthField} from './DateOfBirthField';

const patientForm = patientDetails.extend({dateOfBirth: dateOfBirthBoxes});
export type TypedPatient = z.input<typeof patientForm>;
type Details = z.output<typeof patientForm>;

interface Props {
  title: string;
  teamId?: string;
  details?: Details;
  onSave(details: Details, attemptId: string): Promise<void>;
}

function PatientForm({title, teamId, details, onSave}: Props) {
  const {
    patientName = '',
    conditionCode = null,
    conditionTitle = '',
    dateOfBirth = '--',
  } = details ?? {};
  const [year, month, day] = dateOfBirth.split('-');
  const typed = {patientName, conditionCode, conditionTitle, dateOfBirth: {day, month, year}};
  const form = useDraftedForm({name: 'patient', teamId}, patientForm, typed, onSave);
  return (
    <Screen header={<BackBar title={title} />} actions={<SaveButton form={form} />}>
      <DraftNote form={form} />
      <Card title="Who is the patient?">
        <NameField
          control={form.control}
          name="patientName"
          label="Patient’s name"
          autoComplete="off"
        />
        <DateOfBirthField control={form.control} name="dateOfBirth" />
        <ConditionField control={form.control} />
      </Card>
    </Screen>
  );
}

export function AddPatient({navigation}: RouteProps<'AddPatient'>) {
  const save = async (details: Details, attemptId: string) => {
    // Another person typed over a failed attempt's draft must not take over its team.
    const teamId = uuidFrom(`${details.patientName} ${details.dateOfBirth}`, attemptId);
    const invite = await addPatient({teamId, ...details});
    navigation.replace('InviteCode', {invite, patientName: details.patientName});
  };
  return <PatientForm title="New patient" onSave={save} />;
}

export function CorrectPatient({navigation, route}: RouteProps<'CorrectPatient'>) {
  const {teamId, team} = route.params;
  const save = async (details: Details) => {
    await correctPatient({teamId, ...details});
    toast('Details saved');
    navigation.goBack();
  };
  return <PatientForm title="Correct details" teamId={teamId} details={team} onSave={save} />;
}
