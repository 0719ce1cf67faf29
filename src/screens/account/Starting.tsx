import {ActivityIndicator} from 'react-native';
import {NotLoaded, Screen} from '../../components';
import {useOnline, type Loadable} from '../../context/hooks';
import {useLook} from '../../theme';
import {Brandplate} from './Brandplate';
import {SetUpBar} from './SetUpBar';

export function Starting(account: Loadable<unknown>) {
  const {colors} = useLook();
  const isStuck = !useOnline() || Boolean(account.error);
  return (
    <Screen ground="brand" header={Boolean(account.error) && <SetUpBar />}>
      <Brandplate />
      {isStuck ? (
        <NotLoaded {...account} />
      ) : (
        <ActivityIndicator size="large" color={colors.onBrand} aria-label="Loading" />
      )}
    </Screen>
  );
}
