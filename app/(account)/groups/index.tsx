import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function GroupsIndexRoute(): ReactNode {
  return <Redirect href="/" />;
}
