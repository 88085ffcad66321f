import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { ToolTabBar } from '@/components/group/ToolTabBar';
import { useGroup } from '@/context/GroupContext';
import { TOOLS } from '@/shared/groups';

export default function ToolTabsLayout(): ReactNode {
  const { tools } = useGroup().group;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <ToolTabBar {...props} />}>
      <Tabs.Screen name="index" />
      {TOOLS.map((tool) => (
        <Tabs.Protected key={tool} guard={tools.includes(tool)}>
          <Tabs.Screen name={tool} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
