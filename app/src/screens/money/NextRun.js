import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import Empty from '../../components/Empty';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useApi, useRecord } from '../../redux/hooks';
import RunSummary from './RunSummary';
import usePreview from './usePreview';
import WaitingLeaf from './WaitingLeaf';

const Unsynced = ({ people }) => {
  const t = useT();
  if (people.length === 0) return <Notice tone='good' message={t('money.allSynced')} />;
  const lines = people.map(({ name, phone, lastSyncAt }) =>
    lastSyncAt
      ? t('money.lastSynced', { name, phone, day: t.day(lastSyncAt) })
      : t('money.neverSynced', { name, phone }),
  );
  return <Notice tone='waiting' title={t('money.unsynced')} message={lines.join('\n')} />;
};

/** The preview of an ended month's next run, and the button that generates it. */
const NextRun = ({ month }) => {
  const t = useT();
  const navigation = useNavigation();
  const api = useApi();
  const { canPay, factoryId } = useAccount();
  const isBlocked = Boolean(useRecord('factories', factoryId)?.restoredAt);
  const { preview, problem, refresh } = usePreview(month);

  if (problem) {
    const retry = { label: t('common.retry'), onPress: refresh };
    return <Notice tone='error' message={t.problem(problem)} action={retry} />;
  }
  if (!preview) return <Empty loading />;

  const generate = async () => {
    const agreed = await confirm({
      title: t('money.generateTitle', { amount: t.rupees(preview.payLkr) }),
      message: t('money.generateMessage', { month: t.month(month) }),
      confirmLabel: t('money.generateNow'),
    });
    if (!agreed) return;
    const { run } = await api
      .post('/payouts', { month, expectedLkr: preview.amountLkr })
      .finally(refresh);
    navigation.navigate('PayoutRun', { month, run: run.number });
  };

  const isPriced = preview.pricePerKg !== null;
  const hasPayouts = preview.growerCount > 0;
  const setPrice = {
    label: t('money.setPrice'),
    onPress: () => navigation.navigate('Price', { month }),
  };
  return (
    <>
      {hasPayouts ? (
        <RunSummary title={t('money.nextRun', { number: preview.number })} run={preview} />
      ) : (
        <Notice message={t('money.nothingNew')} />
      )}
      <WaitingLeaf kg={preview.waitingKg} />
      <Unsynced people={preview.unsynced} />
      {hasPayouts && !isPriced && (
        <Notice message={t.problem({ code: 'price_missing' })} action={canPay && setPrice} />
      )}
      {hasPayouts && !canPay && <Notice message={t('money.needsRight')} />}
      {hasPayouts && isPriced && canPay && !isBlocked && (
        <Button label={t('money.generate')} onPress={generate} />
      )}
    </>
  );
};

export default NextRun;
