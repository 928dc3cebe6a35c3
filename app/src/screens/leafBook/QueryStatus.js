import { isUnanswered } from '@tea-grower/domain/records/weighingQueries';
import Badge from '../../components/Badge';
import { useT } from '../../i18n';

const QueryStatus = ({ query }) => {
  const t = useT();
  return isUnanswered(query) ? (
    <Badge tone='waiting' label={t('leafBook.queries.open')} />
  ) : (
    <Badge tone='good' label={t('leafBook.queries.answered')} />
  );
};

export default QueryStatus;
