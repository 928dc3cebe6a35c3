import { useMemo } from 'react';
import Badge from '../../components/Badge';
import Notice from '../../components/Notice';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import newestFirst from './newestFirst';

const PricesScreen = ({ navigation }) => {
  const t = useT();
  const { role, canPay } = useAccount();
  const { listed, loading } = useRecords('prices');
  const prices = useMemo(() => newestFirst(listed), [listed]);
  const open = (params) => navigation.navigate('Price', params);
  return (
    <RecordList
      title={t('money.prices')}
      records={prices}
      loading={loading}
      header={role === 'factory' && !canPay && <Notice message={t('money.needsRight')} />}
      emptyHint={t('money.noPrices')}
      emptyIcon='tag-outline'
      add={canPay && { label: t('money.setPrice'), onPress: () => open() }}
      renderRow={({ id, month, pricePerKg, locked, sync }) => (
        <Row
          title={t.month(month)}
          figure={t.rupees(pricePerKg)}
          caption={t('money.pricePerKg')}
          badge={locked && <Badge icon='lock-outline' label={t('money.locked')} />}
          sync={sync}
          onPress={role === 'factory' ? () => open({ id }) : undefined}
        />
      )}
    />
  );
};

export default PricesScreen;
