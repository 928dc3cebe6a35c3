import { isUnanswered } from '@tea-grower/domain/records/weighingQueries';
import Notice from '../../components/Notice';
import SummaryCard from '../../components/SummaryCard';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import QueryStatus from './QueryStatus';

/** A grower's question, with its answer if it has one. */
const QueryCard = ({ query, children }) => {
  const t = useT();
  return (
    <SummaryCard title={t('leafBook.queries.one')}>
      <Text variant='small' color='muted'>
        {t.dateTime(query.createdAt)}
      </Text>
      <Text>{query.question}</Text>
      {isUnanswered(query) ? (
        <QueryStatus query={query} />
      ) : (
        <Notice
          tone='good'
          icon='reply'
          title={t('leafBook.queries.answeredBy', {
            name: query.answeredByName,
            day: t.shortDay(query.answeredAt),
          })}
          message={query.answer}
        />
      )}
      <SyncMark sync={query.sync} />
      {children}
    </SummaryCard>
  );
};

export default QueryCard;
