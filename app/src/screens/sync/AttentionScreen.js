import RecordList from '../../components/RecordList';
import { useT } from '../../i18n';
import { useQueue } from '../../redux/hooks';
import { needsAttention } from '../../sync/queue/entries';
import AttentionRow from './AttentionRow';

const keyOf = ({ key }) => key;

/** The changes that the server refused, or keeps failing on. */
const AttentionScreen = () => {
  const t = useT();
  return (
    <RecordList
      title={t('sync.attention.title')}
      records={useQueue().filter(needsAttention)}
      keyOf={keyOf}
      renderRow={(entry) => <AttentionRow entry={entry} />}
      emptyIcon='cloud-check'
      emptyHint={t('sync.attention.empty')}
    />
  );
};

export default AttentionScreen;
