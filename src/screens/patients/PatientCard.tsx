import {useNavigation} from '@react-navigation/native';
import {
  adherence,
  adherenceInWords,
  dayAt,
  dayFrom,
  joinedDay,
  percentInWords,
  zoneOf,
  type Team,
  type TeamSummary,
} from '@rallykin/core';
import {AppText, Avatar, Badge, Card, ListRow, ProgressBar, Row, Tappable} from '../../components';

const NEEDS_A_LOOK_BELOW = 50;

interface Props {
  team: Team;
  summary?: TeamSummary;
  now: number;
}

function figuresFor({team, summary, now}: Props) {
  if (!summary || team.status === 'archived' || team.patientJoinedAt === null) {
    return null;
  }
  const today = dayAt(now, zoneOf(team));
  const week = adherence(summary.schedules, summary.doneDays, {
    today,
    length: 7,
    joinedOn: joinedDay(team),
  });
  return {
    percent: percentInWords(week),
    share: (week.percent ?? 0) / 100,
    color: (week.percent ?? 100) < NEEDS_A_LOOK_BELOW ? ('warning' as const) : ('link' as const),
    count: week.due === 0 ? 'Nothing due in 7 days' : `7 days: ${adherenceInWords(week)}`,
    journal: `Journal: ${summary.lastJournalDay ? dayFrom(today, summary.lastJournalDay) : 'none yet'}`,
  };
}

export function PatientCard(props: Props) {
  const navigation = useNavigation();
  const {id: teamId, patientName, conditionTitle, status, patientJoinedAt} = props.team;
  const figures = figuresFor(props);
  const standing =
    status === 'archived' ? 'Patient left' : patientJoinedAt === null && 'Not joined yet';
  const facts = [
    patientName,
    conditionTitle,
    standing,
    figures?.percent,
    figures?.count,
    figures?.journal,
  ];
  return (
    <Tappable
      name={facts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PatientDetail', {teamId})}>
      <Card dense>
        <ListRow
          leading={<Avatar name={patientName} />}
          title={patientName}
          detail={conditionTitle}
          trailing={
            figures && (
              <AppText variant="title" color={figures.color} unbroken>
                {figures.percent}
              </AppText>
            )
          }
        />
        {standing ? (
          <Badge
            icon={status === 'archived' ? 'archive' : 'time'}
            tint="warning"
            label={standing}
          />
        ) : (
          <>
            <ProgressBar share={figures?.share ?? 0} color={figures?.color} />
            <Row spread gap="xs">
              <AppText variant="small" color="textMuted">
                {figures?.count ?? '…'}
              </AppText>
              <AppText variant="small" color="textMuted">
                {figures?.journal}
              </AppText>
            </Row>
          </>
        )}
      </Card>
    </Tappable>
  );
}
