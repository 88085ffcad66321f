import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFrame } from '@/components/form/EditorFrame';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useEditorExit } from '@/hooks/useEditorExit';
import { successFeedback } from '@/lib/device/haptics';
import { createGroup } from '@/lib/groups/group-requests';
import { regionCurrency } from '@/lib/groups/region-currency';
import { groupHref } from '@/lib/navigation';
import { GROUP_TYPES, type GroupType, type Tool, withTool } from '@/shared/groups';

import { GroupFields, useDetailsForm } from './GroupFields';
import { upgradeOrShowError } from './upgrade-or-show-error';
import { ToolSwitches } from './ToolSwitches';

// Five at most, which is what the tab bar holds without "More".
const PRESET_TOOLS: Record<GroupType, Tool[]> = {
  home: ['expenses', 'shopping', 'tasks', 'notes'],
  couple: ['expenses', 'shopping', 'calendar', 'tasks', 'notes'],
  trip: ['expenses', 'calendar', 'polls', 'documents', 'map'],
  other: ['expenses', 'calendar', 'polls'],
};

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { replica } = useAccount();
  const exit = useEditorExit('/');
  const params = useLocalSearchParams<{ type?: string }>();
  // Fixed while the form is open, so trying again after a lost reply makes one group.
  const [id] = useState(useServices().newId);
  const [currency] = useState(regionCurrency);
  const form = useDetailsForm({
    name: '',
    type: GROUP_TYPES.find((type) => type === params.type) ?? 'home',
    currency,
  });
  const { dirtyFields, errors } = useFormState({ control: form.control });
  const type = useWatch({ control: form.control, name: 'type' });
  const [chosenTools, setChosenTools] = useState<Tool[]>();
  const tools = chosenTools ?? PRESET_TOOLS[type];

  const create = useAction(
    form.handleSubmit(async (details) => {
      await createGroup(replica, { ...details, id, tools });
      successFeedback();
      exit.finish(() => router.replace(groupHref(id)));
    }),
    upgradeOrShowError,
  );

  return (
    <EditorFrame
      title={t('form.newTitle')}
      exit={exit}
      isDirty={Boolean(dirtyFields.name)}
      save={{ label: t('form.create'), onPress: create.run, busy: create.isRunning }}
      error={errors.name && t('common:editor.checkFields')}
    >
      <GroupFields form={form} autoFocus />
      <ToolSwitches
        tools={tools}
        hint={t('form.newToolsHint')}
        renderSwitch={(tool, row) => (
          <SwitchRow {...row} onChange={(on) => setChosenTools(withTool(tools, tool, on))} />
        )}
      />
    </EditorFrame>
  );
}
