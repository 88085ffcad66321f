import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFrame } from '@/components/form/EditorFrame';
import { Button } from '@/components/ui/Button';
import { SavingSwitch } from '@/components/ui/SwitchRow';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { useRecords } from '@/hooks/useRecords';
import { successFeedback } from '@/lib/device/haptics';
import { isCurrencyLocked } from '@/shared/groups';

import { GroupFields, useDetailsForm } from './GroupFields';
import { OwnerOnly } from './OwnerOnly';
import { ToolSwitches } from './ToolSwitches';

/** The copy also knows of pending money, which a new currency would have the server refuse. */
function useCurrencyLocked(): boolean {
  const { group } = useGroup();
  const moneyRecords = useRecords('expenses').byId.size + useRecords('repayments').byId.size;
  return isCurrencyLocked(group) || moneyRecords > 0;
}

function SettingsForm(): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { group, href } = useGroup();
  const requests = useGroupRequests();
  const exit = useEditorExit(href());
  const form = useDetailsForm(group);
  const { isDirty, dirtyFields, errors } = useFormState({ control: form.control });
  const currencyLocked = useCurrencyLocked();

  const save = useAction(
    form.handleSubmit(async (details) => {
      const edited = Object.entries(details).filter(([name]) => Reflect.get(dirtyFields, name));
      if (edited.length > 0) await requests.edit(Object.fromEntries(edited));
      successFeedback();
      exit.finish();
    }),
  );

  return (
    <EditorFrame
      title={t('settings.title')}
      subtitle={group.name}
      exit={exit}
      isDirty={isDirty}
      save={{ onPress: save.run, busy: save.isRunning }}
      error={errors.name && t('common:editor.checkFields')}
    >
      <GroupFields form={form} currencyLocked={currencyLocked} />
      <ToolSwitches
        tools={group.tools}
        hint={t('settings.toolsHint')}
        renderSwitch={(tool, row) => (
          <SavingSwitch {...row} save={(on) => requests.switchTool(tool, on)} />
        )}
      />
      <Button
        label={t('delete.title')}
        icon="trash-outline"
        look="plain"
        tone="error"
        onPress={() => router.replace(href('delete'))}
      />
    </EditorFrame>
  );
}

export function GroupSettingsScreen(): ReactNode {
  return (
    <OwnerOnly screen="settings">
      <SettingsForm />
    </OwnerOnly>
  );
}
