import {Component, type ReactNode} from 'react';
import {BrandBar, Button, Explanation, Screen} from '../../components';
import {network} from '../../services/backend/network';
import {mirror} from '../../services/offline/mirror';

/** Shows a way back, in place of a blank screen, when drawing the app fails. */
export class CrashGuard extends Component<{children: ReactNode}> {
  state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  render() {
    // A bad record in the mirror would crash every start. Offline, the mirror is all there is.
    const startAgain = async () => {
      await (network.get().online && mirror.clear().catch(() => {}));
      this.setState({crashed: false});
    };
    return this.state.crashed ? (
      <Screen
        header={<BrandBar />}
        actions={<Button label="Start again" icon="refresh" shape="tall" onPress={startAgain} />}>
        <Explanation
          icon="bandage"
          tint="warning"
          title="Something went wrong"
          text="It was not your fault. What you had saved is safe."
        />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
