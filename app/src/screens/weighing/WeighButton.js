import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useDraft } from '../../redux/hooks';
import { DRAFT } from './useEntry';

/** The home's main action, under a reminder of a weighing that was left half typed. */
const WeighButton = () => {
  const t = useT();
  const navigation = useNavigation();
  const { role } = useAccount();
  const { draft } = useDraft(DRAFT);
  return (
    <>
      {draft && (
        <Notice
          tone='waiting'
          message={t('weighing.day.unfinished', { name: draft.grower.name })}
        />
      )}
      <Button
        icon='scale'
        label={t(role === 'factory' ? 'weighing.weighAtGate' : 'weighing.weigh')}
        onPress={() => navigation.navigate('Weigh')}
        testID='weigh'
      />
    </>
  );
};

export default WeighButton;
