import type {ReactNode} from 'react';

export {ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView} from 'react-native';

export const KeyboardProvider = ({children}: {children: ReactNode}) => children;

export const useKeyboardState = <T,>(pick: (state: {isVisible: boolean}) => T) =>
  pick({isVisible: false});
