import type {Conversation, ConversationEvent} from '@rallykin/core';
import {AppText, Icon, Row} from '../../components';
import {useAccount} from '../../context/Account';
import {radius, softShadow, space, themedStyles} from '../../theme';
import {clockTime} from '../../utils/time';
import {eventWords} from './eventWords';

export function EventLine({event, kind}: {event: ConversationEvent; kind: Conversation['kind']}) {
  const {icon, headline, detail, missed} = eventWords(event, kind, useAccount().user.id);
  return (
    <Row gap="s" style={useStyles().line}>
      <Icon name={icon} size={20} color={missed ? 'warning' : 'link'} />
      <AppText variant="small">
        <AppText variant="small" bold>
          {headline}
        </AppText>
        {detail && ` · ${detail}`}
        {` · ${clockTime(event.createdAt)}`}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  line: {
    alignSelf: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.medium,
    backgroundColor: colors.card,
    ...softShadow,
  },
}));
