import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { amountText } from './wording';

/** The totals of a run of payouts, generated or not. */
const RunSummary = ({ title, run: { number, growerCount, kg, pricePerKg, amountLkr, payLkr } }) => {
  const t = useT();
  return (
    <>
      <SummaryCard
        testID='run-summary'
        title={title}
        lines={[
          { label: t('money.growers'), value: t.number(growerCount) },
          { label: t('money.weighedLeaf'), value: t.kg(kg) },
          { label: t('money.pricePerKg'), value: amountText(t, pricePerKg) },
          { label: t('money.earned'), value: amountText(t, amountLkr) },
        ]}
        total={{ label: t('money.toPay'), value: amountText(t, payLkr) }}
      />
      {number > 1 && <Text color='muted'>{t('money.differences')}</Text>}
      {payLkr !== amountLkr && <Text color='muted'>{t('money.setOff')}</Text>}
    </>
  );
};

export default RunSummary;
