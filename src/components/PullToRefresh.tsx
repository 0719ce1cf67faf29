import {useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {reconnectFirestore} from '../services/backend/network';
import {useLook} from '../theme';

/**
 * Screens are live, so a pull only mends a stuck connection and sends what is waiting.
 * On Android a scroll view puts itself inside this, through its props.
 */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const {colors} = useLook();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    reconnectFirestore().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
      tintColor={colors.ribbon}
    />
  );
}
