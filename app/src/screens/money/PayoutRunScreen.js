import { useMemo } from 'react';
import { inBookOrder } from '@tea-grower/domain/bookNumbers';
import { totalPayouts } from '@tea-grower/domain/money/ledger';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import ExportButton from './ExportButton';
import RunSummary from './RunSummary';
import { bookText, details, growerTextsOf } from './wording';

const PayoutRunScreen = ({ route: { params } }) => {
  const t = useT();
  const { role } = useAccount();
  const { month } = params;
  const number = Number(params.run);
  const { records, loading } = useRecords('payouts', month);
  const payouts = useMemo(
    () => inBookOrder(records.filter(({ run }) => run === number)),
    [records, number],
  );
  const totals = useMemo(() => totalPayouts(payouts), [payouts]);
  return (
    <RecordList
      title={t('money.monthRun', { month: t.month(month), number })}
      search={{ label: t('money.findGrower'), textsOf: growerTextsOf }}
      records={payouts}
      loading={loading}
      emptyHint={t('money.noPayouts')}
      header={
        payouts.length > 0 && (
          <>
            <RunSummary run={{ ...totals, number, pricePerKg: payouts[0].pricePerKg }} />
            <ExportButton subject='payouts' params={{ month, run: number }} />
            {role === 'factory' && <Text color='muted'>{t('money.keepFile')}</Text>}
          </>
        )
      }
      renderRow={({ growerName, kg, amountLkr, payLkr, ...payout }) => (
        <Row
          title={growerName}
          subtitle={details(bookText(t, payout), t.kg(kg))}
          figure={t.rupees(payLkr)}
          caption={payLkr !== amountLkr && t('money.earnedAmount', { amount: t.rupees(amountLkr) })}
        />
      )}
    />
  );
};

export default PayoutRunScreen;
