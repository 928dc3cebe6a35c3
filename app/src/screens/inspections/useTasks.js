import { queueOf, TASKS } from '@tea-grower/domain/inspectionTasks';
import { useMemo } from 'react';
import { useRecord, useRecords } from '../../redux/hooks';

/** The inspector's open `tasks`, the longest waiting first. */
export const useTasks = () => {
  const { records: lands, loading } = useRecords('lands');
  const { records: requests } = useRecords('requests');
  const { records: reports } = useRecords('inspections');
  const tasks = useMemo(
    () =>
      queueOf(
        { lands, requests },
        reports.filter(({ sync }) => sync),
      ),
    [lands, requests, reports],
  );
  return { tasks, loading };
};

/** The land or subsidy request that a screen's params name, as `record`, and whether it `isOpen`. */
export const useTask = ({ taskType, id } = {}) => {
  const { tasks, loading } = useTasks();
  const task = TASKS[taskType];
  const found = useRecord(task?.kind ?? 'lands', id);
  const record = found && task?.isTask(found) ? found : undefined;
  return {
    record,
    loading,
    isOpen: tasks.some((open) => open.id === id),
    ...(record && task.describe(record)),
  };
};
