import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolSection } from '@/components/group/ToolSection';
import { Text } from '@/components/ui/Text';

import { TaskCard } from './TaskCard';
import { useTasks } from './useTasks';

const MOST_SHOWN = 3;

export function OpenTasksSection(): ReactNode {
  const { t } = useTranslation('tasks');
  const { tasks, load } = useTasks('open');
  return (
    <ToolSection
      tool="tasks"
      title={t('home.title')}
      seeAllLabel={t('home.seeAll')}
      load={load}
      isEmpty={tasks.length === 0}
      empty={{ title: t('views.open.emptyTitle'), subtitle: t('emptyAction') }}
    >
      {tasks.slice(0, MOST_SHOWN).map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
      {tasks.length > MOST_SHOWN && (
        <Text variant="meta" color="muted" centered>
          {t('home.more', { count: tasks.length - MOST_SHOWN })}
        </Text>
      )}
    </ToolSection>
  );
}
