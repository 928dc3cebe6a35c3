import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useT } from '../../i18n';
import { useTask } from './useTasks';

/** Opens the report on a task, until one has been written. */
const WriteReportButton = ({ taskType, id }) => {
  const t = useT();
  const navigation = useNavigation();
  if (!useTask({ taskType, id }).isOpen) return null;
  return (
    <Button
      variant='outlined'
      icon='file-sign'
      label={t('inspections.write')}
      onPress={() => navigation.navigate('InspectionForm', { taskType, id })}
    />
  );
};

export default WriteReportButton;
