import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Button, Icon, Row, Tappable} from '../../components';
import {LookScope, space} from '../../theme';
import {stopwatch} from '../../utils/time';

function useSecondsSinceMount() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const clock = setInterval(() => setSeconds(Math.round((Date.now() - start) / 1000)), 1000);
    return () => clearInterval(clock);
  }, []);
  return Math.max(0, seconds);
}

interface Props {
  title: string;
  headcount: number;
  onPrivacy(): void;
  onEnd(): void;
}

export function CallHeader({title, headcount, onPrivacy, onEnd}: Props) {
  const facts = [
    'Encrypted',
    headcount > 2 && `${headcount} people`,
    stopwatch(useSecondsSinceMount()),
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
