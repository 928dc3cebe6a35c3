import { today } from '@tea-grower/domain/calendar';
import ChipsField from '../../components/form/ChipsField';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import MissingRecord from '../../components/MissingRecord';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useRecord } from '../../redux/hooks';

const EntryScreen = ({ route }) => {
  const t = useT();
  const id = route.params?.id;
  const title = t('leafBook.ownEntry');
  const isWeighed = useRecord('leafEntries', id)?.source === 'weighing';
  if (isWeighed) return <MissingRecord title={title} />;
  return (
    <RecordForm kind='leafEntries' id={id} title={title} initial={{ date: today(), grade: 'A' }}>
      <DateField />
      <NumberField name='kg' label={t('leafBook.weight')} unit={t('common.kg')} autoFocus={!id} />
      <ChipsField name='grade' label={t('common.grade')} labelOf={String} />
      <TextField name='note' label={t('common.note')} optional multiline />
      <Text variant='small' color='muted'>
        {t('leafBook.ownHint')}
      </Text>
    </RecordForm>
  );
};

export default EntryScreen;
