import compareText from '@tea-grower/domain/compareText';
import { useNavigation } from '@react-navigation/native';
import { dayOf } from '@tea-grower/domain/calendar';
import { isUnanswered } from '@tea-grower/domain/records/weighingQueries';
import { isGrower } from '@tea-grower/domain/roles';
import Button from '../../components/Button';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import QueryCard from './QueryCard';

/** The part of a receipt where its grower asks about it, and the buyer answers. */
const QuerySection = ({ weighing }) => {
  const t = useT();
  const navigation = useNavigation();
  const mayAsk = isGrower(useAccount());
  const queries = useRecords('weighingQueries')
    .listed.filter(({ weighingId }) => [weighing.id, weighing.replacesId].includes(weighingId))
    .sort((a, b) => compareText(a.createdAt, b.createdAt));
  const ask = () =>
    navigation.navigate('AskQuery', { weighingId: weighing.id, day: dayOf(weighing.at) });
  return (
    <>
      {queries.map((query) => (
        <QueryCard key={query.id} query={query}>
          {!mayAsk && isUnanswered(query) && (
            <Button
              variant='outlined'
              label={t('leafBook.queries.reply')}
              onPress={() => navigation.navigate('AnswerQuery', { id: query.id }, { pop: true })}
            />
          )}
        </QueryCard>
      ))}
      {mayAsk && !queries.some(isUnanswered) && (
        <Button
          variant='outlined'
          icon='comment-question-outline'
          label={t('leafBook.queries.ask')}
          onPress={ask}
        />
      )}
    </>
  );
};

export default QuerySection;
