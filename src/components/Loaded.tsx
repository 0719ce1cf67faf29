import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useOnline, type Loadable} from '../context/hooks';
import {sentenceFor} from '../services/backend/problems';
import {radius, space, themedStyles} from '../theme';
import {Button} from './Button';
import {Card} from './Card';
import {EmptyBox} from './Explanation';
import {Pulse} from './Pulse';
import {Column, Row} from './Stack';

function GreyRows() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Pulse style={styles.rows}>
        {[0, 1, 2].map(row => (
          <Row key={row}>
            <View style={[styles.grey, styles.disc]} />
            <Column grow gap="s">
              <View style={[styles.grey, styles.long]} />
              <View style={[styles.grey, styles.short]} />
            </Column>
          </Row>
        ))}
      </Pulse>
    </View>
  );
}

/** The loading, offline and error states of any server data. */
export function NotLoaded({error, retry}: Omit<Loadable<unknown>, 'value'>) {
  const online = useOnline();
  return (
    <Card>
      {error ? (
        <EmptyBox
          icon="alert-circle"
          tint="warning"
          title="This did not load"
          text={sentenceFor(error)}>
          <Button label="Try again" icon="refresh" kind="outlined" onPress={retry} />
        </EmptyBox>
      ) : online ? (
        <GreyRows />
      ) : (
        <EmptyBox
          icon="cloud-offline"
          title="No connection"
          text="This will show when you are back online."
        />
      )}
    </Card>
  );
}

export function Loaded<T>({data, children}: {data: Loadable<T>; children(value: T): ReactNode}) {
  return data.value === undefined ? <NotLoaded {...data} /> : children(data.value);
}

const useStyles = themedStyles(({colors}) => ({
  rows: {gap: space.l},
  grey: {backgroundColor: colors.divider, borderRadius: radius.round},
  disc: {width: 48, height: 48},
  long: {width: '70%', height: 16},
  short: {width: '40%', height: 12},
}));
