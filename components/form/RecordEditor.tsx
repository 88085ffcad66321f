import type { ComponentType, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { KIND_REGISTRY } from '@/constants/tools';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { type Editing, useEditing } from '@/hooks/useEditing';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { successFeedback } from '@/lib/device/haptics';
import type { Kind } from '@/shared/records/kinds';

import { EditorFrame, type EditorFrameProps } from './EditorFrame';

/** An editor route: finds what its `id` names, then mounts the form. */
export function EditorRoute<K extends Kind>({
  kind,
  Form,
}: {
  kind: K;
  Form: ComponentType<{ editing: Editing<K> }>;
}): ReactNode {
  const { t } = useTranslation();
  const { group, href } = useGroup();
  const { tool } = KIND_REGISTRY[kind];
  const exit = useEditorExit(href(tool));
  const { editing, load } = useEditing(kind);
  if (editing) return <Form editing={editing} />;
  return (
    <EditorFrame title={t(`tools.${tool}`)} subtitle={group.name} exit={exit}>
      <LoadState load={load} />
    </EditorFrame>
  );
}

interface Props<K extends Kind, Draft extends FieldValues, Output> extends Pick<
  EditorFrameProps,
  'error' | 'scrollRef'
> {
  title: string;
  editing: Editing<K>;
  form: CheckedForm<Draft, Output>;
  /** Usually `editing.save`. The editor stays open if it resolves false. */
  onSave(output: Output): Promise<boolean>;
  /** In place of deleting with an undo toast. Null where another screen offers the delete. */
  onDelete?: (() => Promise<boolean>) | null;
  children: ReactNode;
}

export function RecordEditor<K extends Kind, Draft extends FieldValues, Output>({
  title,
  editing,
  form,
  onSave,
  onDelete,
  error,
  scrollRef,
  children,
}: Props<K, Draft, Output>): ReactNode {
  const { t } = useTranslation(['common', 'groups']);
  const { group, href } = useGroup();
  const { tool } = KIND_REGISTRY[editing.kind];
  const exit = useEditorExit(href(tool));
  const writer = useRecordWriter(editing.kind);
  const { isDirty, errors } = useFormState({ control: form.control });

  const save = useAction(
    form.handleSubmit(async (output) => {
      if (exit.isFinished() || !(await onSave(output))) return;
      successFeedback();
      exit.finish();
    }),
  );
  const remove = useAction(async () => {
    if (await (onDelete ? onDelete() : writer.removeWithUndo([editing.id]))) exit.finish();
  });

  return (
    <EditorFrame
      title={title}
      subtitle={group.name}
      exit={exit}
      isDirty={isDirty}
      save={{ onPress: save.run }}
      error={error ?? (Object.keys(errors).length > 0 ? t('editor.checkFields') : undefined)}
      scrollRef={scrollRef}
      action={
        editing.record &&
        onDelete !== null && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('actions.delete')}
            onPress={remove.run}
          />
        )
      }
    >
      {!group.tools.includes(tool) && (
        <Notice message={t('groups:toolTurnedOff', { tool: t(`tools.${tool}`) })} />
      )}
      {children}
    </EditorFrame>
  );
}
