import type {NavigationAction, Router, StackNavigationState} from '@react-navigation/native';
import type {StackRoutes} from '../types/routes';

type State = StackNavigationState<StackRoutes>;

const CLOSING = ['GO_BACK', 'POP', 'POP_TO_TOP', 'REPLACE'];

/**
 * A screen navigates when its save returns, which may be after the person has gone Back, or after
 * a call has covered it. So it may close only itself, and a call stays on top whatever happens.
 */
export const steadyRouter = <Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    const call = state.routes.filter(({name}) => name === 'Call');
    const below = state.routes.filter(({name}) => name !== 'Call');
    if (
      action.source &&
      CLOSING.includes(action.type) &&
      action.source !== below[below.length - 1]?.key
    ) {
      return state;
    }
    const next = router.getStateForAction(
      {...state, routes: below, index: below.length - 1},
      action,
      options,
    );
    if (!next || call.length === 0) {
      return next;
    }
    const routes = [...(next as State).routes.filter(({name}) => name !== 'Call'), ...call];
    return {...(next as State), routes, index: routes.length - 1};
  },
});
