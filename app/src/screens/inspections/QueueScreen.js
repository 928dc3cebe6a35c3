import RecordList from '../../components/RecordList';
import { useT } from '../../i18n';
import TaskRow from './TaskRow';
import { useTasks } from './useTasks';

const textsOf = ({ growerName, landName }) => [growerName, landName];

const QueueScreen = () => {
  const t = useT();
  const { tasks, loading } = useTasks();
  return (
    <RecordList
      title={t('inspections.queue')}
      records={tasks}
      loading={loading}
      search={{ label: t('common.search'), textsOf }}
      emptyIcon='clipboard-check-outline'
      emptyHint={t('inspections.noTasks')}
      renderRow={(task) => <TaskRow task={task} />}
    />
  );
};

export default QueueScreen;
