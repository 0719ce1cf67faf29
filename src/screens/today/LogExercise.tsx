import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  DOSE_LIMITS,
  doseInWords,
  exerciseLog,
  logId,
  revisionOn,
  type ProgramItem,
} from '@rallykin/core';
import {
  AppText,
  BackBar,
  Button,
  Callout,
  Card,
  DraftNote,
  Heading,
  SaveButton,
  Screen,
  Stepper,
  TextField,
  toast,
  useAnnouncement,
  useDraftedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import type {Rehab} from '../../context/Rehab';
import {saveLog} from '../../services/journal/journalWrites';
import type {RouteProps} from '../../types/routes';
import {NOT_WATCHED_LIVE} from '../account/Advice';
import {WithItem} from '../program/WithRehab';
import {ScoreScale, scoreWord} from './ScoreScale';

const logForm = exerciseLog.pick({
  setsDone: true,
  repsDone: true,
  minutesDone: true,
  effort: true,
  pain: true,
  note: true,
});

const steps = [
  {asks: 'amount', question: 'How much was done?'},
  {asks: 'effort', question: 'How much effort?'},
  {asks: 'pain', question: 'How much pain?'},
  {asks: 'note', question: 'Anything to add?'},
] as const;

interface Props extends RouteProps<'LogExercise'> {
  rehab: Rehab;
  item: ProgramItem;
}

/** One question to a page, and none of them needs typing. */
function LogSteps({rehab, item, navigation, route}: Props) {
  const {teamId, day} = route.params;
  const account = useAccount();
  const id = logId(item.id, day, account.user.id);
  const known = rehab.logs.find(log => log.id === id);
  const dose = revisionOn(item, day) ?? item;
  const fresh = {setsDone: dose.sets, repsDone: dose.reps, minutesDone: dose.durationMin, note: ''};

  const form = useDraftedForm(
    {name: id, teamId},
    logForm,
    known && !known.undone ? logForm.parse(known) : fresh,
    async answers => {
      await saveLog(
        account,
        {...answers, teamId, programItemId: item.id, date: day, undone: false},
        known,
      );
      toast('Saved. Well done.');
      navigation.popToTop();
    },
  );
  const {control, setValue} = form;
  const answers = useWatch({control});
  const [index, setIndex] = useState(0);
  const {asks, question} = steps[index]!;
  const isScale = asks === 'effort' || asks === 'pain';
  const score = isScale ? answers[asks] : null;
  useAnnouncement(question);

  const header = (
    <BackBar
      title={item.title}
      subtitle={`Step ${index + 1} of ${steps.length}${day < rehab.today ? ', for yesterday' : ''}`}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
    />
  );
  const next = (
    <Button
      label="Next"
      icon="arrow-forward"
      shape="tall"
      disabled={score === undefined}
      onPress={() => setIndex(index + 1)}
    />
  );
  return (
    <Screen
      key={asks}
      header={header}
      actions={asks === 'note' ? <SaveButton form={form} /> : next}>
      {index === 0 && <DraftNote form={form} />}
      <Heading variant="title" centred>
        {question}
      </Heading>
      {asks === 'amount' && (
        <Card>
          <AppText color="textMuted">The aim is {doseInWords(dose)}.</AppText>
          <Stepper
            label="Sets"
            value={answers.setsDone!}
            most={DOSE_LIMITS.sets}
            onChange={count => setValue('setsDone', count)}
          />
          {answers.repsDone ? (
            <Stepper
              label="Reps"
              value={answers.repsDone}
              most={DOSE_LIMITS.reps}
              onChange={count => setValue('repsDone', count)}
            />
          ) : (
            <Stepper
              label="Minutes"
              value={answers.minutesDone ?? 1}
              most={DOSE_LIMITS.durationMin}
              onChange={count => setValue('minutesDone', count)}
            />
          )}
        </Card>
      )}
      {isScale && (
        <ScoreScale scale={asks} value={score} onChange={chosen => setValue(asks, chosen)} />
      )}
      {isScale && typeof score === 'number' && (
        <AppText variant="label" centred>
          You chose {score}, {scoreWord(asks, score).toLowerCase()}
        </AppText>
      )}
      {asks === 'note' && (
        <Card>
          <TextField
            control={control}
            name="note"
            label="Note (optional)"
            hint="The whole team can read this."
            multiline
          />
          <Callout text={NOT_WATCHED_LIVE} />
        </Card>
      )}
    </Screen>
  );
}

export const LogExercise = (props: RouteProps<'LogExercise'>) => (
  <WithItem {...props.route.params} title="Mark done">
    {(rehab, item) => <LogSteps rehab={rehab} item={item} {...props} />}
  </WithItem>
);
