import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {journalEntry} from '@rallykin/core';
import {
  AppText,
  AttachDialog,
  BackBar,
  Button,
  Callout,
  Card,
  ChoiceTile,
  DraftNote,
  Labelled,
  Row,
  SaveButton,
  Screen,
  TeamFiles,
  TextField,
  toast,
  useDraftedForm,
} from '../../components';
import {useAccount} from '../../context/Account';
import type {Rehab} from '../../context/Rehab';
import {wrapForOwner} from '../../services/files/attachments';
import {saveEntry} from '../../services/journal/journalWrites';
import {useLook} from '../../theme';
import type {RouteProps} from '../../types/routes';
import {ownedId} from '../../utils/ids';
import {readersInWords} from '../messages/conversationWords';
import {WithRehab} from '../program/WithRehab';
import {MoodFace, MOODS, moodWord} from './MoodFace';

const entryForm = journalEntry.pick({mood: true, text: true, photo: true});
const TITLE = 'Journal entry';

function EntryForm({rehab, navigation, route}: RouteProps<'WriteEntry'> & {rehab: Rehab}) {
  const {teamId, entryId} = route.params;
  const account = useAccount();
  const {colors} = useLook();
  const known = rehab.entries.find(({id}) => id === entryId);
  const [{id, date}] = useState(() => known ?? {id: ownedId(account.user.id), date: rehab.today});
  const [choosingPhoto, setChoosingPhoto] = useState(false);

  const initial = known ? entryForm.parse(known) : {text: '', photo: null};
  const draft = {name: `entry ${entryId}`, teamId};
  const form = useDraftedForm(draft, entryForm, initial, async written => {
    await saveEntry(account, {...written, id, teamId, date, undone: false}, known);
    toast('Entry saved');
    navigation.goBack();
  });
  const {control} = form;
  const {field: mood, fieldState} = useController({control, name: 'mood'});
  const {field: photo} = useController({control, name: 'photo'});
  const readers = rehab.members.filter(({userId}) => userId !== account.user.id);

  return (
    <Screen
      header={<BackBar title={TITLE} />}
      pinActions
      actions={
        <SaveButton form={{...form, problem: form.problem ?? fieldState.error?.message ?? null}} />
      }>
      <DraftNote form={form} />
      <Card>
        <Labelled label="How do you feel?">
          <Row spread gap="s" role="radiogroup" aria-label="Mood">
            {MOODS.map(value => (
              <ChoiceTile
                key={value}
                name={moodWord(value)}
                basis="100%"
                chosen={value === mood.value}
                onPress={() => mood.onChange(value)}>
                {ink => (
                  <Row style={styles.mood}>
                    <MoodFace
                      mood={value}
                      color={value === mood.value ? colors[ink] : colors.series.mood}
                    />
                    <AppText variant="label" color={ink}>
                      {moodWord(value)}
                    </AppText>
                  </Row>
                )}
              </ChoiceTile>
            ))}
          </Row>
        </Labelled>
      </Card>
      <Card>
        <TextField control={control} name="text" label="Your words (optional)" multiline />
        {photo.value && <TeamFiles teamId={teamId} attachments={[photo.value]} />}
        <Button
          label={photo.value ? 'Remove the photo' : 'Add a photo'}
          icon={photo.value ? 'trash-outline' : 'image'}
          kind="outlined"
          onPress={() => (photo.value ? photo.onChange(null) : setChoosingPhoto(true))}
        />
        <Callout icon="eye" text={`${readersInWords(readers)}.`} />
      </Card>
      {choosingPhoto && (
        <AttachDialog
          sources={['photo']}
          onSealed={file => photo.onChange(wrapForOwner(account, file))}
          onClose={() => setChoosingPhoto(false)}
        />
      )}
    </Screen>
  );
}

export const WriteEntry = (props: RouteProps<'WriteEntry'>) => (
  <WithRehab teamId={props.route.params.teamId} title={TITLE}>
    {rehab => <EntryForm rehab={rehab} {...props} />}
  </WithRehab>
);

const styles = StyleSheet.create({mood: {minWidth: 160}});
