import {useNavigation} from '@react-navigation/native';
import {counted, type Notice} from '@rallykin/core';
import {
  AppText,
  BackBar,
  Badge,
  Button,
  Card,
  EmptyBox,
  IconDisc,
  ListRow,
  Loaded,
  Row,
  Screen,
  seatIcons,
} from '../../components';
import {useNotices} from '../../context/Inbox';
import {markNoticesRead} from '../../services/program/notices';
import type {RouteProps} from '../../types/routes';
import {clockTime, nearbyDay} from '../../utils/time';

const NoticeRow = ({notice: {discipline, headline, details}}: {notice: Notice}) => (
  <ListRow
    leading={<IconDisc icon={seatIcons[discipline]} tint={discipline} />}
    title={headline}
    detail={details.join(' ')}
  />
);

/** The newest change to the program, until it has been read. */
export function UnreadNotices({teamId}: {teamId: string}) {
  const navigation = useNavigation();
  const {unread} = useNotices(teamId);
  const [newest] = unread;
  return (
    newest && (
      <Card>
        <NoticeRow notice={newest} />
        {unread.length > 1 ? (
          <Button
            label={`See ${counted(unread.length, 'change')}`}
            icon="notifications"
            kind="outlined"
            onPress={() => navigation.navigate('Notices', {teamId})}
          />
        ) : (
          <Button
            label="Got it"
            icon="checkmark"
            kind="outlined"
            onPress={() => markNoticesRead(unread)}
          />
        )}
      </Card>
    )
  );
}

export function Notices({route}: RouteProps<'Notices'>) {
  const {unread, ...notices} = useNotices(route.params.teamId);
  return (
    <Screen header={<BackBar title="Program changes" />}>
      {unread.length > 0 && (
        <Button
          label="Mark all as read"
          icon="checkmark-done"
          onPress={() => markNoticesRead(unread)}
        />
      )}
      <Loaded data={notices}>
        {all =>
          all.length === 0 ? (
            <EmptyBox
              icon="notifications"
              title="No changes yet"
              text="You are told here when a therapist changes the program."
            />
          ) : (
            all.map(notice => (
              <Card key={notice.id} dense>
                <NoticeRow notice={notice} />
                <Row spread>
                  <AppText variant="small" color="textMuted">
                    {nearbyDay(notice.createdAt)}, {clockTime(notice.createdAt)}
                  </AppText>
                  {!notice.read && <Badge icon="ellipse" label="New" />}
                </Row>
              </Card>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
