import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolScreen } from '@/components/group/GroupScreen';
import { Segmented } from '@/components/ui/Choice';
import { List } from '@/components/ui/List';
import { useGroup } from '@/context/GroupContext';

import { TaskCard } from './TaskCard';
import { TASK_VIEWS, type TaskView, useTasks } from './useTasks';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation('tasks');
  const { href } = useGroup();
  const [view, setView] = useState<TaskView>('open');
  const { tasks, load } = useTasks(view);

  function add(): void {
    setView('open');
    router.navigate(href('tasks/edit'));
  }

  return (
    <ToolScreen tool="tasks" add={{ label: t('add'), onPress: add }}>
      <List
        load={load}
        items={tasks}
        renderItem={(task) => <TaskCard task={task} />}
        header={
          <Segmented<TaskView>
            label={t('show')}
            hideLabel
            options={TASK_VIEWS.map((value) => ({ value, label: t(`views.${value}.label`) }))}
            value={view}
            onChange={setView}
          />
        }
        empty={{
          icon: 'checkmark-circle-outline',
          title: t(`views.${view}.emptyTitle`),
          hint: t(`views.${view}.emptyHint`),
          action: view === 'open' ? { label: t('emptyAction'), onPress: add } : undefined,
        }}
      />
    </ToolScreen>
  );
}
