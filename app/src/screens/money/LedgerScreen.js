import { useMemo, useState } from 'react';
import { thisMonth } from '@tea-grower/domain/calendar';
import { totalEarnings } from '@tea-grower/domain/money/earnings';
import PeriodStepper from '../../components/PeriodStepper';
import RecordList from '../../components/RecordList';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import EarningsRow from './EarningsRow';
import ExportButton from './ExportButton';
import useLedger from './useLedger';
import WaitingLeaf from './WaitingLeaf';
import { amountText, bookText, growerTextsOf } from './wording';

const keyOf = ({ growerId }) => growerId;

const LedgerScreen = ({ navigation }) => {
  const t = useT();
  const [month, setMonth] = useState(thisMonth);
  const { ledger, loading } = useLedger(month);
  const totals = useMemo(() => totalEarnings(ledger), [ledger]);
  return (
    <RecordList
      title={t('money.ledger')}
      toolbar={<PeriodStepper value={month} onChange={setMonth} />}
      search={{ label: t('money.findGrower'), textsOf: growerTextsOf }}
      records={ledger}
      loading={loading}
      keyOf={keyOf}
      emptyHint={t('money.noLeaf')}
      header={
        ledger.length > 0 && (
          <>
            <SummaryCard
              testID='ledger-total'
              lines={[{ label: t('money.weighedLeaf'), value: t.kg(totals.kg) }]}
              total={{ label: t('money.earned'), value: amountText(t, totals.amountLkr) }}
            />
            <WaitingLeaf kg={totals.waitingKg} />
            <ExportButton subject='ledger' params={{ month }} />
          </>
        )
      }
      renderRow={(line) => (
        <EarningsRow
          line={line}
          title={line.growerName}
          subtitle={bookText(t, line)}
          figure={t.kg(line.kg)}
          caption={amountText(t, line.amountLkr)}
          onPress={() => navigation.navigate('GrowerLedger', { growerId: line.growerId, month })}
        />
      )}
    />
  );
};

export default LedgerScreen;
