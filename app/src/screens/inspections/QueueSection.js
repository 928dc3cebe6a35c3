import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Heading from '../../components/Heading';
import { useT } from '../../i18n';
import TaskRow from './TaskRow';
import { useTasks } from './useTasks';

const MOST_ON_HOME = 5;

/** The head of the queue, on the inspector's home. */
const QueueSection = () => {
  const t = useT();
  const navigation = useNavigation();
  const { tasks, loading } = useTasks();
  return (
    <View>
      <Heading>{t('inspections.queue')}</Heading>
      {tasks.slice(0, MOST_ON_HOME).map((task) => (
        <TaskRow key={task.id} task={task} flush />
      ))}
      {tasks.length === 0 && (
        <Empty loading={loading} icon='clipboard-check-outline' hint={t('inspections.noTasks')} />
      )}
      {tasks.length > MOST_ON_HOME && (
        <Button
          variant='plain'
          label={t('inspections.seeAll', { value: t.number(tasks.length) })}
          onPress={() => navigation.navigate('InspectionQueue')}
        />
      )}
    </View>
  );
};

export default QueueSection;
