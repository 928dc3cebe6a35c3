import Badge from '../../components/Badge';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { nameOf } from './wordReceipt';

/** A weighing in a list. `dated` adds its day and who weighed it, for a list of many days. */
const WeighingRow = ({ weighing, dated, ...props }) => {
  const t = useT();
  const { leafBookNo, weigherName, at, netKg, voided, review, sync } = weighing;
  const book = leafBookNo && t('scanning.book', { number: leafBookNo });
  return (
    <Row
      title={nameOf(weighing, t)}
      subtitle={dated ? `${t.day(at)} · ${weigherName}` : book}
      figure={t.kg(netKg)}
      caption={t.time(at)}
      struck={voided}
      sync={sync}
      badge={
        (voided && (
          <Badge tone='error' icon='close-circle' label={t('weighing.receipt.voided')} />
        )) ||
        (review && <Badge tone='waiting' label={t(`weighing.review.reasons.${review}`)} />)
      }
      {...props}
    />
  );
};

export default WeighingRow;
