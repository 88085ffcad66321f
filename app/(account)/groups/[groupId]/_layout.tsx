import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { stackOptions } from '@/components/shell/stack-options';
import { useGroup } from '@/context/GroupContext';
import { TOOLS } from '@/shared/groups';

/** Closes every screen in the folder of a tool that is turned off. */
function ToolGate({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const { group, href } = useGroup();
  const tool = TOOLS.find((name) => routeName.startsWith(`${name}/`));
  return tool && !group.tools.includes(tool) ? <Redirect href={href()} /> : children;
}

export default function GroupLayout(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return (
    <GroupGate groupId={groupId}>
      <Stack
        screenOptions={stackOptions}
        screenLayout={({ route, children }) => (
          <ToolGate routeName={route.name}>{children}</ToolGate>
        )}
      />
    </GroupGate>
  );
}
