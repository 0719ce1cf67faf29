import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {
  DOSE_LIMITS,
  MONDAY_FIRST,
  prescriptionForm,
  weekdayName,
  type Prescription,
} from '@rallykin/core';
import {
  AppText,
  BackBar,
  Card,
  ChoiceTile,
  DayField,
  DraftNote,
  Labelled,
  Row,
  SaveButton,
  Screen,
  Segments,
  Stepper,
  useDraftedForm,
} from '../../components';
import type {Rehab} from '../../context/Rehab';

const USUAL_COUNT = 10;
const MEASURES = ['Reps', 'Minutes'] as const;

export const usualPrescription = (today: string): Prescription => ({
  sets: 3,
  reps: USUAL_COUNT,
  durationMin: null,
  daysOfWeek: MONDAY_FIRST,
  startDate: today,
  endDate: null,
});

interface Props {
  rehab: Rehab;
  title: string;
  draft: string;
  initial: Prescription;
  onSave(prescription: Prescription, attemptId: string): Promise<void>;
}

export function PrescriptionForm({rehab: {team, today}, title, draft, initial, onSave}: Props) {
  const hasStarted = initial.startDate < today;
  const schema = prescriptionForm(today, hasStarted ? initial.startDate : undefined);
  const [name] = useState(draft);
  const form = useDraftedForm({name, teamId: team.id}, schema, initial, onSave);
  const {control, setValue} = form;
  const [sets, reps, durationMin] = useWatch({control, name: ['sets', 'reps', 'durationMin']});
  const {field: days, fieldState} = useController({control, name: 'daysOfWeek'});

  const measure = reps === null ? 'Minutes' : 'Reps';
  const count = reps === null ? 'durationMin' : 'reps';
  const measureBy = (chosen: typeof measure) => {
    setValue('reps', chosen === 'Reps' ? (reps ?? USUAL_COUNT) : null);
    setValue('durationMin', chosen === 'Minutes' ? (durationMin ?? USUAL_COUNT) : null);
  };
  const toggle = (day: number) =>
    days.onChange(MONDAY_FIRST.filter(one => days.value.includes(one) !== (one === day)));

  return (
    <Screen
      header={<BackBar title={title} subtitle={`For ${team.patientName}`} />}
      actions={<SaveButton form={form} />}>
      <DraftNote form={form} />
      <Card>
        <Stepper
          label="Sets"
          value={sets}
          most={DOSE_LIMITS.sets}
          onChange={value => setValue('sets', value)}
        />
        <Segments
          label="Measure each set in"
          options={MEASURES}
          value={measure}
          onChange={measureBy}
        />
        <Stepper
          label={measure}
          value={reps ?? durationMin ?? USUAL_COUNT}
          most={DOSE_LIMITS[count]}
          onChange={value => setValue(count, value)}
        />
      </Card>
      <Card>
        <Labelled label="Days" error={fieldState.error?.message}>
          <Row spread gap="s">
            {MONDAY_FIRST.map(day => (
              <ChoiceTile
                key={day}
                role="checkbox"
                name={weekdayName(day)}
                basis="21%"
                chosen={days.value.includes(day)}
                onPress={() => toggle(day)}>
                {ink => (
                  <AppText variant="label" color={ink} maxFontSizeMultiplier={1.4}>
                    {weekdayName(day).slice(0, 3)}
                  </AppText>
                )}
              </ChoiceTile>
            ))}
          </Row>
        </Labelled>
        {hasStarted ? (
          <AppText color="textMuted">
            Changes count from today. Earlier days keep their score.
          </AppText>
        ) : (
          <DayField control={control} name="startDate" label="Start" today={today} />
        )}
        <DayField control={control} name="endDate" label="End" today={today} none="No end date" />
      </Card>
    </Screen>
  );
}
