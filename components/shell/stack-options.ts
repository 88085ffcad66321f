import type { NativeStackNavigationOptions } from 'expo-router';

/** Takes a route's name or a path. */
export function isEditorRoute(name: string): boolean {
  return /(^|\/)(edit|new)[^/]*$/.test(name);
}

/** Editors slide up like modals but stay in the stack, since iOS draws true modals over toasts. */
export function stackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  return isEditorRoute(route.name)
    ? {
        headerShown: false,
        animation: 'slide_from_bottom',
        animationDuration: 250,
        gestureEnabled: false,
      }
    : { headerShown: false };
}
