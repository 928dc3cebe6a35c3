import { dayOf } from '@tea-grower/domain/calendar';
import Notice from '../../components/Notice';
import GrowerSearchBox from '../../components/scanning/GrowerSearchBox';
import ScanPanel, { ScanToggle } from '../../components/scanning/ScanPanel';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import Receipt from './Receipt';

/** A weighing as it now stands: itself, or whatever has replaced it. */
const useStandingWeighing = (saved) => {
  const { listed, loading } = useRecords('weighings', saved && dayOf(saved.at));
  const follow = (id) => {
    const found = listed.find((weighing) => weighing.id === id);
    return (found?.replacedById && follow(found.replacedById)) || found;
  };
  return saved && (follow(saved.id) ?? (loading ? saved : null));
};

/** Waits for the next grower, under the last receipt if there is one. */
const ScanStep = ({ scanner, saved }) => {
  const t = useT();
  const { role } = useAccount();
  const growers = useRecords('growers');
  const weighing = useStandingWeighing(saved);
  const showsReceipt = weighing && !scanner.isSearching;
  return (
    <Screen
      title={t(role === 'factory' ? 'weighing.direct' : 'weighing.weigh')}
      toolbar={<GrowerSearchBox scanner={scanner} />}
      actions={showsReceipt && <ScanToggle scanner={scanner} />}
      footer={showsReceipt && <ScanPanel compact scanner={scanner} title={t('weighing.next')} />}
    >
      {growers.records.length === 0 && !growers.loading && (
        <Notice message={t('weighing.noGrowers')} />
      )}
      {showsReceipt ? (
        <Receipt weighing={weighing} />
      ) : (
        <ScanPanel scanner={scanner} title={t('weighing.scanCard')} />
      )}
    </Screen>
  );
};

export default ScanStep;
