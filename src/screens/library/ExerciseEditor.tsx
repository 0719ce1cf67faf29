import {useState} from 'react';
import {useController} from 'react-hook-form';
import {
  counted,
  exercise as exerciseSchema,
  MOST_ATTACHMENTS,
  type Attachment,
} from '@rallykin/core';
import {
  AttachDialog,
  BackBar,
  Button,
  Callout,
  Card,
  ConfirmDialog,
  DraftNote,
  EmptyBox,
  FileRow,
  FileView,
  SaveButton,
  Screen,
  TextField,
  toast,
  useDraftedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useLibrary} from '../../context/Rehab';
import {unwrapFile, wrapForOwner} from '../../services/files/attachments';
import {deleteExercise, saveExercise} from '../../services/library/exercises';
import {liveItemsOf} from '../../services/program/program';
import type {RouteProps} from '../../types/routes';
import {ownedId} from '../../utils/ids';

const exerciseForm = exerciseSchema.pick({title: true, instructions: true, attachments: true});

function AttachedFile({attachment, onRemove}: {attachment: Attachment; onRemove(): void}) {
  const file = unwrapFile(useAccount(), attachment);
  return file ? (
    <>
      <FileView file={file} />
      <Button
        label="Remove"
        name={`Remove ${file.name}`}
        icon="trash-outline"
        kind="plain"
        onPress={onRemove}
      />
    </>
  ) : (
    <FileRow
      file={null}
      locked="From an earlier phone. Its recovery code unlocks it."
      onRemove={onRemove}
    />
  );
}

function Attachments({
  value,
  onChange,
}: {
  value: Attachment[];
  onChange(attachments: Attachment[]): void;
}) {
  const account = useAccount();
  const [adding, setAdding] = useState(false);
  const isFull = value.length >= MOST_ATTACHMENTS;
  return (
    <Card title="Files" aside={`${value.length} of ${MOST_ATTACHMENTS}`}>
      {value.map(attachment => (
        <AttachedFile
          key={attachment.id}
          attachment={attachment}
          onRemove={() => onChange(value.filter(other => other !== attachment))}
        />
      ))}
      <EmptyBox
        icon="cloud-upload"
        title={isFull ? 'An exercise can have up to five files' : 'Photos, videos or PDFs'}
        text={isFull ? 'Remove one to add another.' : 'Up to 50 MB each'}>
        <Button
          label="Add a file"
          icon="add"
          kind="outlined"
          disabled={isFull}
          onPress={() => setAdding(true)}
        />
      </EmptyBox>
      {adding && (
        <AttachDialog
          onSealed={file => onChange([...value, wrapForOwner(account, file)])}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}

export function ExerciseEditor({navigation, route}: RouteProps<'ExerciseEditor'>) {
  const {exercise} = route.params;
  const account = useAccount();
  const [id] = useState(() => exercise?.id ?? ownedId(account.user.id));
  const [deleting, setDeleting] = useState(false);
  const stored = useLibrary().stored.find(one => one.id === id);
  const items = useLive(exercise ? liveItemsOf(exercise) : null).value;
  const patients = new Set(items?.map(({teamId}) => teamId)).size;
  const whoHasIt = `${counted(patients, 'patient has', 'patients have')} this exercise.`;

  const {title = '', instructions = '', attachments = []} = exercise ?? {};
  const form = useDraftedForm(
    {name: `exercise ${exercise?.id}`},
    exerciseForm,
    {title, instructions, attachments},
    async clean => {
      await saveExercise(account, {id, ...clean}, stored);
      navigation.goBack();
    },
  );
  const {control} = form;
  const {field: files} = useController({control, name: 'attachments'});
  const remove = async () => {
    await deleteExercise(account, exercise!);
    toast('Exercise deleted');
    navigation.goBack();
  };

  const actions = (
    <>
      {patients > 0 && (
        <Callout icon="people" text={`${whoHasIt} Saving updates their program and tells them.`} />
      )}
      <SaveButton form={form} />
      {exercise && (
        <Button
          label="Delete exercise"
          icon="trash"
          kind="dangerOutlined"
          onPress={() => setDeleting(true)}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<BackBar title={exercise ? 'Edit exercise' : 'New exercise'} />}
      actions={actions}>
      <DraftNote form={form} />
      <Card>
        <TextField control={control} name="title" label="Title" />
        <TextField
          control={control}
          name="instructions"
          label="Instructions"
          hint="Short steps, one to a line, are easiest to follow."
          multiline
        />
      </Card>
      <Attachments value={files.value} onChange={files.onChange} />
      {deleting && (
        <ConfirmDialog
          title={`Delete “${title}”?`}
          text={
            patients > 0
              ? `${whoHasIt} They keep it, and its files.`
              : 'It is deleted for good. So are its files, unless a program still lists it.'
          }
          confirmLabel="Yes, delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
