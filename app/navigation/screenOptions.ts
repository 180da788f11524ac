import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For forms and running activities. They stay in the app's view tree, so that toasts show above them. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};
