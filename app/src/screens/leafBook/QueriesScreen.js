import compareText from '@tea-grower/domain/compareText';
import { useMemo } from 'react';
import { isUnanswered } from '@tea-grower/domain/records/weighingQueries';
import { isGrower } from '@tea-grower/domain/roles';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import { weighingOf } from './queryLinks';
import QueryStatus from './QueryStatus';

const unansweredFirst = (a, b) =>
  isUnanswered(b) - isUnanswered(a) || compareText(b.createdAt, a.createdAt);

const QueriesScreen = ({ navigation }) => {
  const t = useT();
  const areOwn = isGrower(useAccount());
  const { listed, loading } = useRecords('weighingQueries');
  const queries = useMemo(() => [...listed].sort(unansweredFirst), [listed]);
  return (
    <RecordList
      title={t('leafBook.queries.title')}
      records={queries}
      loading={loading}
      emptyHint={t('leafBook.queries.empty')}
      emptyIcon='comment-question-outline'
      renderRow={(query) => (
        <Row
          title={areOwn ? t.day(query.weighedAt) : query.growerName}
          subtitle={!areOwn && t.day(query.weighedAt)}
          figure={t.kg(query.netKg)}
          badge={<QueryStatus query={query} />}
          sync={query.sync}
          onPress={() =>
            areOwn
              ? navigation.navigate('Receipt', weighingOf(query))
              : navigation.navigate('AnswerQuery', { id: query.id })
          }
        >
          <Text>{query.question}</Text>
        </Row>
      )}
    />
  );
};

export default QueriesScreen;
