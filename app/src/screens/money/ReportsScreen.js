import { useMemo, useState } from 'react';
import { thisMonth } from '@tea-grower/domain/calendar';
import { reportFor } from '@tea-grower/domain/money/report';
import Bars from '../../components/Bars';
import Chips from '../../components/Chips';
import Empty from '../../components/Empty';
import Heading from '../../components/Heading';
import Notice from '../../components/Notice';
import PeriodStepper from '../../components/PeriodStepper';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import useBooks from './useBooks';
import WaitingLeaf from './WaitingLeaf';
import { amountText } from './wording';

const Report = ({ period, books }) => {
  const t = useT();
  const report = useMemo(() => reportFor(period, books), [period, books]);
  const { leaf, soFar, byCategory } = report;
  const line = (key, amountLkr) => ({
    label: t(key),
    value: amountText(t, amountLkr),
    color: amountLkr === null ? 'waiting' : undefined,
  });
  const leafIncome = line('money.incomeTypes.leaf', leaf.amountLkr);
  const months = leaf.pendingMonths.map((month) => t.month(month)).join(', ');
  return (
    <>
      {months !== '' && <Notice tone='waiting' message={t('money.pendingMonths', { months })} />}
      <WaitingLeaf kg={leaf.waitingKg} />
      <SummaryCard
        testID='profit'
        lines={[
          { label: t('money.weighedLeaf'), value: t.kg(leaf.kg) },
          leafIncome,
          line('money.incomeTypes.other', report.otherLkr),
          line('money.expenses', report.expensesLkr),
        ]}
        total={line('money.profit', report.profitLkr)}
      />
      <SummaryCard
        testID='balance'
        lines={[leafIncome, line('money.incomeTypes.received', report.receivedLkr)]}
        total={line('money.balanceDue', report.balanceDueLkr)}
      />
      {leaf.amountLkr === null && leaf.pricedLkr > 0 && (
        <SummaryCard
          title={t('money.soFar')}
          lines={[
            line('money.incomeTypes.leaf', leaf.pricedLkr),
            line('money.profit', soFar.profitLkr),
            line('money.balanceDue', soFar.balanceDueLkr),
          ]}
        />
      )}
      <Heading>{t('money.byCategory')}</Heading>
      {byCategory.length === 0 && <Text color='muted'>{t('money.nothingSpent')}</Text>}
      <Bars
        items={byCategory.map(({ category, amountLkr }) => ({
          label: t(`money.categories.${category}`),
          value: amountLkr,
          text: t.rupees(amountLkr),
        }))}
      />
    </>
  );
};

const ReportsScreen = () => {
  const t = useT();
  const books = useBooks();
  const [period, setPeriod] = useState(thisMonth);
  const year = period.slice(0, 4);
  const lastMonthOfYear = [`${year}-12`, thisMonth()].sort()[0];
  return (
    <Screen
      title={t('money.reports')}
      band={
        <>
          <Chips
            tabs
            label={t('money.reports')}
            options={[
              { value: period === year ? lastMonthOfYear : period, label: t('common.month') },
              { value: year, label: t('money.year') },
            ]}
            value={period}
            onChange={setPeriod}
          />
          <PeriodStepper value={period} onChange={setPeriod} />
        </>
      }
    >
      {books.loading ? <Empty loading /> : <Report period={period} books={books} />}
    </Screen>
  );
};

export default ReportsScreen;
