import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { ToolGate } from '@/components/group/ToolGate';
import { stackOptions } from '@/components/shell/stack-options';

/**
 * Gates wrap screens and never a navigator, so the tabs bring their own. If a navigator mounts
 * late, the router rewrites the address to its first file, and the next reload opens that.
 */
export default function GroupLayout(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return (
    <Stack
      screenOptions={stackOptions}
      screenLayout={({ route, children }) =>
        route.name === '(tabs)' ? (
          children
        ) : (
          <GroupGate groupId={groupId}>
            <ToolGate routeName={route.name}>{children}</ToolGate>
          </GroupGate>
        )
      }
    />
  );
}
