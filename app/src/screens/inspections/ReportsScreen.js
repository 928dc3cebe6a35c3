import RecordList from '../../components/RecordList';
import { useT } from '../../i18n';
import ReportRow from './ReportRow';
import useReports from './useReports';

const textsOf = ({ growerName, landName }) => [growerName ?? '', landName ?? ''];

const ReportsScreen = () => {
  const t = useT();
  const { reports, loading } = useReports();
  return (
    <RecordList
      title={t('inspections.reports')}
      records={reports}
      loading={loading}
      search={{ label: t('common.search'), textsOf }}
      emptyIcon='file-sign'
      emptyHint={t('inspections.noReports')}
      renderRow={(report) => {
        const type = t(`inspections.types.${report.taskType}`);
        // The server names the grower, so an unsent report has no name yet.
        return (
          <ReportRow
            report={report}
            title={report.growerName ?? type}
            subtitle={[report.growerName && type, t.day(report.at)].filter(Boolean).join(' · ')}
          />
        );
      }}
    />
  );
};

export default ReportsScreen;
