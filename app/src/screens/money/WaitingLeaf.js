import Notice from '../../components/Notice';
import { useT } from '../../i18n';

/** Says how much leaf is left out of the totals until the office accepts it, if any. */
const WaitingLeaf = ({ kg }) => {
  const t = useT();
  return kg > 0 && <Notice tone='waiting' message={t('money.waitingKg', { kg: t.kg(kg) })} />;
};

export default WaitingLeaf;
