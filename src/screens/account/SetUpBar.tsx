import {useNavigationState, useRoute} from '@react-navigation/native';
import {BackBar, BrandBar, Button} from '../../components';
import {signOut} from '../../services/account/signIn';

/** The header of a sign-up step. It has no way back, so it offers a way out. */
export const SetUpBar = () => (
  <BrandBar>
    <Button label="Sign out" kind="onBrandOutlined" shape="pill" onPress={signOut} />
  </BrandBar>
);

/** For screens that are a step of sign-up, and can also be opened later. */
export function SetUpOrBackBar({title}: {title: string}) {
  const {key} = useRoute();
  const isFirst = useNavigationState(({routes}) => routes[0]?.key === key);
  return isFirst ? <SetUpBar /> : <BackBar title={title} />;
}
