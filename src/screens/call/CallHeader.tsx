import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Button, Icon, Row, Tappable} from '../../components';
import {LookScope, space} from '../../theme';
import {stopwatch} from '../../utils/time';

function useSecondsSince(start: number) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(clock);
  }, []);
  return Math.max(0, Math.round((now - start) / 1000));
}

interface Props {
  title: string;
  headcount: number;
  joinedAt: number;
  onPrivacy(): void;
  onEnd(): void;
}

export function CallHeader({title, headcount, joinedAt, onPrivacy, onEnd}: Props) {
  const facts = [
    'Encrypted',
    headcount > 2 && `${headcount} people`,
    stopwatch(useSecondsSince(joinedAt)),
  ];
  return (
    <Row gap="s" style={styles.header}>
      <Tappable name={`${title}. People and encryption`} onPress={onPrivacy} style={styles.titles}>
        <AppText variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        <Row gap="xs">
          <Icon name="lock-closed" color="success" size={16} />
          <AppText color="textMuted" style={styles.facts}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          <Icon name="chevron-forward" color="textMuted" size={16} />
        </Row>
      </Tappable>
      <LookScope scheme="light">
        <Button label="End" icon="call" kind="danger" shape="pill" onPress={onEnd} />
      </LookScope>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingLeft: space.l, paddingRight: space.m, paddingVertical: space.s},
  titles: {flex: 1},
  facts: {fontSize: 14, lineHeight: 20},
});
