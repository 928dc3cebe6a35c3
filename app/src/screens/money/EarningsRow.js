import Badge from '../../components/Badge';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { amountText } from './wording';

/** A line of earnings: its amount or that its price is pending, and any leaf that is not counted yet. */
const EarningsRow = ({ line: { amountLkr, waitingKg }, ...row }) => {
  const t = useT();
  return (
    <Row figure={amountText(t, amountLkr)} {...row}>
      {waitingKg > 0 && (
        <Badge tone='waiting' label={t('money.waitingKg', { kg: t.kg(waitingKg) })} />
      )}
    </Row>
  );
};

export default EarningsRow;
