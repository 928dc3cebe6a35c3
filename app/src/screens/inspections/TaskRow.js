import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';

const ICONS = { land: 'map-outline', subsidy: 'hand-coin-outline' };

const TaskRow = ({ task: { id, taskType, growerName, landName, since }, flush }) => {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Row
      flush={flush}
      icon={ICONS[taskType]}
      title={growerName}
      subtitle={t(`inspections.types.${taskType}`)}
      onPress={() => navigation.navigate('InspectionTask', { taskType, id })}
    >
      <Text variant='small' color='muted'>
        {[landName, t.day(since)].join(' · ')}
      </Text>
    </Row>
  );
};

export default TaskRow;
