import type {ReactNode, Ref} from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Column} from '../components';
import {useLook} from '../theme';
import type {StackRoutes} from '../types/routes';
import {steadyRouter} from './steadyRouter';

const Stack = createNativeStackNavigator<StackRoutes>();

export const Route = Stack.Screen;

export const namedAfterRoute = ({
  route,
  children,
}: {
  route: {name: string};
  children: ReactNode;
}) => (
  <Column grow testID={`route:${route.name}`}>
    {children}
  </Column>
);

interface Props {
  first?: keyof StackRoutes;
  ref?: Ref<NavigationContainerRef<StackRoutes>>;
  children: ReactNode;
}

/** One stack of routes. Each screen draws its own header. */
export function Flow({first, ref, children}: Props) {
  const {colors, scheme} = useLook();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.page},
  };
  return (
    <NavigationContainer ref={ref} theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={first}
        UNSTABLE_router={steadyRouter}
        screenOptions={{headerShown: false}}
        screenLayout={namedAfterRoute}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
