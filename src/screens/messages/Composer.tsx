import {useState} from 'react';
import {useController} from 'react-hook-form';
import {messageBody, messageText, type Conversation, type TeamMember} from '@rallykin/core';
import {
  AppText,
  AttachDialog,
  Column,
  FileRow,
  Icon,
  Problem,
  Row,
  Tappable,
  TextBox,
  useDraftedForm,
  useLargeText,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useOnline, useStore} from '../../context/hooks';
import {sendMessage} from '../../services/messages/sending';
import {radius, space, themedStyles} from '../../theme';
import {readersInWords} from './conversationWords';

const messageForm = messageBody.extend({text: messageText});
const blank = {text: '', file: null};

export function Composer({
  conversation,
  others,
}: {
  conversation: Conversation;
  others: TeamMember[];
}) {
  const styles = useStyles();
  const account = useAccount();
  const online = useOnline();
  const isCramped = useLargeText();
  useStore(account.pins);
  const readers = account.pins.unblocked(others);
  const [attaching, setAttaching] = useState(false);
  const form = useDraftedForm(
    {name: `message ${conversation.id}`, teamId: conversation.teamId},
    messageForm,
    blank,
    async ({text, file}): Promise<void> => {
      await sendMessage(account, conversation, text, file);
      form.reset(blank);
    },
  );
  const {field: text, fieldState} = useController({control: form.control, name: 'text'});
  const {field: file} = useController({control: form.control, name: 'file'});
  const canSend = online && readers.length > 0 && (text.value.trim() !== '' || file.value !== null);
  const sendInk = canSend ? 'onAction' : 'textMuted';
  return (
    <Column gap="s" style={styles.composer}>
      <AppText variant="small" color="textMuted" centred maxFontSizeMultiplier={1.2}>
        {online ? readersInWords(readers) : 'Offline. Your draft is kept.'}
      </AppText>
      <Problem text={fieldState.error?.message ?? form.problem} />
      {file.value && <FileRow file={file.value} onRemove={() => file.onChange(null)} />}
      <Row gap="s" style={styles.line}>
        <Tappable name="Add a file" onPress={() => setAttaching(true)} style={styles.round}>
          <Icon name="attach" size={28} />
        </Tappable>
        <Column grow>
          <TextBox
            label="Message"
            placeholder="Message"
            multiline
            value={text.value}
            onChangeText={text.onChange}
            maxFontSizeMultiplier={1.6}
            style={styles.input}
          />
        </Column>
        <Tappable
          name="Send"
          disabled={!canSend}
          onPress={form.submit}
          style={[styles.round, canSend ? styles.ready : styles.idle]}>
          {isCramped ? (
            <Icon name="send" color={sendInk} />
          ) : (
            <AppText variant="label" bold color={sendInk} style={styles.send}>
              Send
            </AppText>
          )}
        </Tappable>
      </Row>
      {attaching && <AttachDialog onSealed={file.onChange} onClose={() => setAttaching(false)} />}
    </Column>
  );
}

const useStyles = themedStyles(({colors, target}) => ({
  composer: {
    padding: space.m,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  line: {alignItems: 'flex-end'},
  input: {minHeight: target, maxHeight: 132, paddingVertical: (target - 24) / 2},
  round: {alignItems: 'center', borderRadius: radius.round, backgroundColor: colors.inset},
  send: {paddingHorizontal: space.l},
  ready: {backgroundColor: colors.action},
  idle: {backgroundColor: colors.divider},
}));
