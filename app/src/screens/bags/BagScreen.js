import { useState } from 'react';
import { bagCode, readCode } from '@tea-grower/domain/codes';
import { bagName } from '@tea-grower/domain/records/bags';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import IconButton from '../../components/IconButton';
import MissingRecord from '../../components/MissingRecord';
import TagWriteSheet from '../../components/scanning/TagWriteSheet';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';
import BagHistory from './BagHistory';
import BagStatus from './BagStatus';
import useBags from './useBags';

const BagScreen = ({ navigation, route }) => {
  const t = useT();
  const changes = useChanges();
  const { bags, byId, loading } = useBags();
  const [isWriting, setIsWriting] = useState(false);
  const bag = byId.get(route.params?.id);
  if (!bag) return <MissingRecord title={t('bags.one')} loading={loading} />;
  const { id, status, nfcUid } = bag;

  const questionFor = ({ text }) => {
    const holder = byId.get(readCode(text ?? '').id);
    return holder && holder.id !== id && t('bags.heldBy', { number: bagName(holder) });
  };

  const takeTag = async (uid) => {
    const former = bags.find((other) => other.nfcUid === uid && other.id !== id);
    if (former) await changes.update('bags', former.id, { nfcUid: null });
    if (uid !== nfcUid) await changes.update('bags', id, { nfcUid: uid });
  };

  const markEmpty = async () => {
    const label = t('bags.markEmpty');
    const question = { title: label, message: t('bags.emptyUnreceived'), confirmLabel: label };
    if (status === 'received' || (await confirm(question))) {
      await changes.create('bagEmptyings', { bagIds: [id] });
    }
  };

  return (
    <Screen
      title={t('weighing.bags.bag', { number: bagName(bag) })}
      actions={
        <IconButton
          icon='pencil-outline'
          label={t('common.edit')}
          onPress={() => navigation.navigate('BagForm', { id })}
        />
      }
      footer={
        <Button
          variant={nfcUid ? 'outlined' : 'filled'}
          icon='nfc'
          label={t('bags.writeTag')}
          onPress={() => setIsWriting(true)}
        />
      }
    >
      <SummaryCard testID='bag-state'>
        <BagStatus status={status} />
        <Text>{t(nfcUid ? 'bags.tagged' : 'bags.untagged')}</Text>
        <SyncMark sync={bag.sync} />
        {status !== 'empty' && (
          <Button variant='outlined' label={t('bags.markEmpty')} onPress={markEmpty} />
        )}
      </SummaryCard>
      <BagHistory bag={bag} />
      {isWriting && (
        <TagWriteSheet
          title={t('bags.writeTag')}
          text={bagCode(id)}
          questionFor={questionFor}
          onWritten={takeTag}
          onClose={() => setIsWriting(false)}
        />
      )}
    </Screen>
  );
};

export default BagScreen;
