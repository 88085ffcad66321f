import type { NativeStackNavigationOptions } from 'expo-router';

const EDITOR_ROUTE = /(^|\/)(edit|new)[^/]*$/;

/** Editors slide up like modals but stay in the stack, since iOS draws true modals over toasts. */
export function stackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  return EDITOR_ROUTE.test(route.name)
    ? {
        headerShown: false,
        animation: 'slide_from_bottom',
        animationDuration: 250,
        gestureEnabled: false,
      }
    : { headerShown: false };
}
