import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { GroupGate } from '@/components/group/GroupGate';
import { ToolTabBar } from '@/components/group/ToolTabBar';
import { useGroups } from '@/hooks/useGroups';
import { TOOLS } from '@/shared/groups';

export default function ToolTabsLayout(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const tools = useGroups().groups.find(({ id }) => id === groupId)?.tools;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <GroupGate groupId={groupId}>{children}</GroupGate>}
      tabBar={(props) => <ToolTabBar {...props} tools={tools ?? []} />}
    >
      <Tabs.Screen name="index" />
      {TOOLS.map((tool) => (
        <Tabs.Protected key={tool} guard={!tools || tools.includes(tool)}>
          <Tabs.Screen name={tool} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
