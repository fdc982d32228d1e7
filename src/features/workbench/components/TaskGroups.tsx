import { Fragment } from 'react';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { getTaskGroup, TASK_GROUPS, type Task } from '../domain/tasks';
import { useWorkbenchText } from '../locales';
import { TaskRow } from './TaskRow';

interface Props {
  tasks: readonly Task[];
  /** The number of open tasks that the server left out of `tasks`. */
  hiddenCount: number;
  /** Leaves room for content below the empty state. */
  isCompact: boolean;
}

export function TaskGroups({ tasks, hiddenCount, isCompact }: Props) {
  const t = useWorkbenchText();
  const { today } = useCompanyDates();
  const groups = TASK_GROUPS.map(name => ({
    name,
    groupTasks: tasks.filter(task => getTaskGroup(task, today) === name),
  })).filter(group => group.groupTasks.length > 0);

  return (
    <>
      {groups.every(group => group.name === 'upcoming') && (
        <EmptyState
          illustration="done"
          title={t('empty.title')}
          message={isCompact ? undefined : t('empty.message')}
          isCompact={isCompact || groups.length > 0}
        />
      )}
      {groups.map(({ name, groupTasks }) => (
        <Fragment key={name}>
          <SectionLabel
            title={t(`groups.${name}`)}
            tone={name === 'overdue' ? 'destructive' : 'neutral'}
          />
          <RowGroup>
            {groupTasks.map(task => (
              <TaskRow key={task.kind + task.refId} task={task} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Text
          variant="metadata"
          color="muted-foreground"
          className="text-center"
        >
          {t('hiddenTasks', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
