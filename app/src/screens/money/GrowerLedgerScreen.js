import { useMemo } from 'react';
import compareText from '@tea-grower/domain/compareText';
import { thisMonth } from '@tea-grower/domain/calendar';
import Badge from '../../components/Badge';
import PeriodStepper from '../../components/PeriodStepper';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useRecord } from '../../redux/hooks';
import useLedger from './useLedger';
import { amountText, bookText } from './wording';

const GrowerLedgerScreen = ({ route: { params }, navigation }) => {
  const t = useT();
  const { growerId, month = thisMonth() } = params;
  const { ledger, weighings, loading } = useLedger(month, growerId);
  const grower = useRecord('growers', growerId);
  const [line] = ledger;
  const inOrder = useMemo(
    () => [...weighings].sort((a, b) => compareText(a.at, b.at)),
    [weighings],
  );
  return (
    <RecordList
      title={grower?.name ?? weighings[0]?.growerName ?? t('money.ledger')}
      toolbar={
        <PeriodStepper value={month} onChange={(next) => navigation.setParams({ month: next })} />
      }
      records={inOrder}
      loading={loading}
      emptyHint={t('money.noLeaf')}
      header={
        line && (
          <SummaryCard
            title={bookText(t, line)}
            lines={[
              { label: t('money.weighedLeaf'), value: t.kg(line.kg) },
              { label: t('money.inPayouts'), value: t.rupees(line.settledLkr) },
            ]}
            total={{ label: t('money.earned'), value: amountText(t, line.amountLkr) }}
          />
        )
      }
      renderRow={({ at, weigherName, netKg, voided, review, sync }) => (
        <Row
          title={t.dateTime(at)}
          subtitle={weigherName}
          figure={t.kg(netKg)}
          struck={voided}
          badge={
            (voided && <Badge tone='error' label={t('money.voided')} />) ||
            (review && <Badge tone='waiting' label={t('money.waiting')} />)
          }
          sync={sync}
        />
      )}
    />
  );
};

export default GrowerLedgerScreen;
