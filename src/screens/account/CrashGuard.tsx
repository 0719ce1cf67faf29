import {Component, type ReactNode} from 'react';
import {BrandBar, Button, Explanation, Screen} from '../../components';

/** Shows a way back, in place of a blank screen, when drawing the app fails. */
export class CrashGuard extends Component<{children: ReactNode}> {
  state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  render() {
    const startAgain = () => this.setState({crashed: false});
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
