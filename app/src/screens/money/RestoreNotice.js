import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useRecord } from '../../redux/hooks';

/** Says that a restore has blocked payouts, while it has. */
const RestoreNotice = () => {
  const t = useT();
  const navigation = useNavigation();
  const { factoryId, isAdmin } = useAccount();
  if (!useRecord('factories', factoryId)?.restoredAt) return null;
  const action = {
    label: t('money.restore.title'),
    onPress: () => navigation.navigate('PaidRuns'),
  };
  return (
    <Notice
      tone='error'
      message={t.problem({ code: 'payouts_blocked' })}
      action={isAdmin && action}
    />
  );
};

export default RestoreNotice;
