import weighingQueries, { isUnanswered } from '@tea-grower/domain/records/weighingQueries';
import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import MissingRecord from '../../components/MissingRecord';
import Row from '../../components/Row';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useChanges, useRecords } from '../../redux/hooks';
import QueryCard from './QueryCard';
import { weighingOf } from './queryLinks';

const AnswerScreen = ({ navigation, route }) => {
  const t = useT();
  const changes = useChanges();
  const { listed, loading } = useRecords('weighingQueries');
  const query = listed.find(({ id }) => id === route.params?.id);
  const form = useDomainForm({
    fields: weighingQueries.actions.answer.fields,
    onSubmit: async (values) => {
      await changes.act('weighingQueries', query.id, 'answer', values);
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const title = t('leafBook.queries.one');
  if (!query) return <MissingRecord title={title} loading={loading} />;
  const isOpen = isUnanswered(query);
  return (
    <FormScreen
      form={form}
      title={title}
      readOnly={!isOpen}
      submitLabel={t('leafBook.queries.sendAnswer')}
    >
      <Row
        flush
        title={query.growerName}
        subtitle={t.dateTime(query.weighedAt)}
        figure={t.kg(query.netKg)}
      />
      <QueryCard query={query} />
      {isOpen && (
        <TextField
          name='answer'
          label={t('leafBook.queries.answer')}
          hint={t('leafBook.queries.answerHint')}
          multiline
        />
      )}
      <Button
        variant='outlined'
        icon='receipt-text-outline'
        label={t('leafBook.queries.receipt')}
        onPress={() => navigation.navigate('Receipt', weighingOf(query))}
      />
    </FormScreen>
  );
};

export default AnswerScreen;
