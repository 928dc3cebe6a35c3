import { useMemo, useState } from 'react';
import Problem from '@tea-grower/domain/Problem';
import { MOST_EMPTIED } from '@tea-grower/domain/records/bagEmptyings';
import { BAG_STATUSES, bagName } from '@tea-grower/domain/records/bags';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import ScanSheet from '../../components/scanning/ScanSheet';
import useScanner from '../../components/scanning/useScanner';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useChanges } from '../../redux/hooks';
import BagStatus from './BagStatus';
import useBags from './useBags';

const BagsScreen = ({ navigation }) => {
  const t = useT();
  const changes = useChanges();
  const { bags, byId, loading } = useBags();
  const sorted = useMemo(() => sortByName(bags, bagName), [bags]);
  const received = sorted.filter(({ status }) => status === 'received').slice(0, MOST_EMPTIED);
  const [isScanning, setIsScanning] = useState(false);

  const openBag = (id) => {
    if (!byId.has(id)) return new Problem('bag_unknown');
    setIsScanning(false);
    return navigation.navigate('Bag', { id });
  };
  const { problem } = useScanner({ onBag: openBag, enabled: !isScanning });

  const emptyLabel = t('bags.emptyReceived', { number: received.length });
  const emptyReceived = async () => {
    const agreed = await confirm({
      title: emptyLabel,
      message: t('bags.emptyReceivedHint'),
      confirmLabel: t('bags.markEmpty'),
    });
    if (agreed) await changes.create('bagEmptyings', { bagIds: received.map(({ id }) => id) });
  };

  const statuses = BAG_STATUSES.map((value) => ({ value, label: t(`bags.status.${value}`) }));
  return (
    <>
      <RecordList
        title={t('bags.title')}
        actions={
          <IconButton
            icon='qrcode-scan'
            label={t('bags.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
        toolbar={problem && <Notice tone='error' message={t.problem(problem)} />}
        search={{ label: t('bags.search'), textsOf: bagName }}
        filters={[{ name: 'status', label: t('bags.state'), options: statuses }]}
        header={
          received.length > 0 && (
            <Button
              variant='outlined'
              icon='sack-outline'
              label={emptyLabel}
              onPress={emptyReceived}
            />
          )
        }
        records={sorted}
        loading={loading}
        emptyHint={t('bags.empty')}
        emptyIcon='sack'
        add={{ label: t('bags.add'), onPress: () => navigation.navigate('BagForm') }}
        renderRow={(bag) => (
          <Row
            title={bagName(bag)}
            subtitle={bag.statusAt && t.dateTime(bag.statusAt)}
            badge={<BagStatus status={bag.status} />}
            sync={bag.sync}
            onPress={() => openBag(bag.id)}
          />
        )}
      />
      {isScanning && (
        <ScanSheet title={t('bags.scan')} onBag={openBag} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
};

export default BagsScreen;
