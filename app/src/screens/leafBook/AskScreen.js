import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import MissingRecord from '../../components/MissingRecord';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';

const AskScreen = ({ route }) => {
  const t = useT();
  const { weighingId, day } = route.params ?? {};
  const { records, loading } = useRecords('weighings', day);
  const weighing = records.find(({ id }) => id === weighingId);
  const title = t('leafBook.queries.one');
  if (!weighing) return <MissingRecord title={title} loading={loading} />;
  return (
    <RecordForm
      kind='weighingQueries'
      title={title}
      initial={{ weighingId }}
      submitLabel={t('leafBook.queries.send')}
    >
      <SummaryCard lines={[{ label: t.dateTime(weighing.at), value: t.kg(weighing.netKg) }]} />
      <TextField
        name='question'
        label={t('leafBook.queries.question')}
        hint={t('leafBook.queries.askHint')}
        multiline
        autoFocus
      />
    </RecordForm>
  );
};

export default AskScreen;
