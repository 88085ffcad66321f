import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { isEditorRoute } from '@/components/shell/stack-options';
import { useGroup } from '@/context/GroupContext';
import { TOOLS } from '@/shared/groups';

interface Props {
  routeName: string;
  children: ReactNode;
}

/**
 * Closes every screen in the folder of a tool that is turned off. An editor that is already open
 * stays, since the server still takes what is being typed there.
 */
export function ToolGate({ routeName, children }: Props): ReactNode {
  const { group, href } = useGroup();
  const tool = TOOLS.find((name) => routeName.startsWith(`${name}/`));
  const isOn = !tool || group.tools.includes(tool);
  const [isOpenEditor] = useState(isOn && isEditorRoute(routeName));
  return isOn || isOpenEditor ? children : <Redirect href={href()} />;
}
