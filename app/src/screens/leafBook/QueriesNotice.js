import { useNavigation } from '@react-navigation/native';
import { isUnanswered } from '@tea-grower/domain/records/weighingQueries';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';

/** Tells a buyer, on their home, of queries that await an answer. */
const QueriesNotice = () => {
  const t = useT();
  const navigation = useNavigation();
  const unanswered = useRecords('weighingQueries').records.filter(isUnanswered);
  if (unanswered.length === 0) return null;
  const open = () =>
    unanswered.length === 1
      ? navigation.navigate('AnswerQuery', { id: unanswered[0].id })
      : navigation.navigate('WeighingQueries');
  return (
    <Notice
      tone='waiting'
      icon='comment-question-outline'
      message={t('leafBook.queries.waiting', { count: unanswered.length })}
      action={{ label: t('leafBook.queries.reply'), onPress: open }}
    />
  );
};

export default QueriesNotice;
