import { useMemo, useState } from 'react';
import { addMonths, thisMonth } from '@tea-grower/domain/calendar';
import { totalPayouts } from '@tea-grower/domain/money/ledger';
import Empty from '../../components/Empty';
import PeriodStepper from '../../components/PeriodStepper';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import NextRun from './NextRun';
import RestoreNotice from './RestoreNotice';

/** The totals of each run that some payouts belong to, latest first. */
const runsOf = (payouts) =>
  [...new Set(payouts.map(({ run }) => run))]
    .sort((a, b) => b - a)
    .map((number) => ({ number, ...totalPayouts(payouts.filter(({ run }) => run === number)) }));

const PayoutsScreen = ({ navigation }) => {
  const t = useT();
  const atFactory = useAccount().role === 'factory';
  const [month, setMonth] = useState(() => addMonths(thisMonth(), -1));
  const { records: payouts, loading } = useRecords('payouts', month);
  const runs = useMemo(() => runsOf(payouts), [payouts]);
  const hasEnded = month < thisMonth();
  return (
    <Screen title={t('money.payouts')} band={<PeriodStepper value={month} onChange={setMonth} />}>
      {atFactory && <RestoreNotice />}
      {runs.map(({ number, kg, payLkr }) => (
        <Row
          key={number}
          flush
          title={t('money.run', { number })}
          figure={t.rupees(payLkr)}
          caption={t.kg(kg)}
          icon='cash-check'
          onPress={() => navigation.navigate('PayoutRun', { month, run: number })}
        />
      ))}
      {hasEnded && atFactory && <NextRun month={month} />}
      {!hasEnded && <Empty icon='calendar-clock' hint={t.problem({ code: 'month_not_ended' })} />}
      {hasEnded && !atFactory && runs.length === 0 && (
        <Empty icon='cash-multiple' loading={loading} hint={t('money.noPayouts')} />
      )}
    </Screen>
  );
};

export default PayoutsScreen;
