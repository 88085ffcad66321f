import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { goBack } from '@/lib/navigation';

function handBack(): void {
  if (maybeCompleteAuthSession().type !== 'success') goBack('/sign-in');
}

/** Google returns here: in a browser to its pop-up, and on Android to a screen above Sign-in. */
export default function OauthReturn(): null {
  useFocusEffect(handBack);
  return null;
}
