import { View } from 'react-native';
import { useT } from '../../i18n';
import ReportRow from './ReportRow';
import useReports from './useReports';

/** Rows that open the reports on one land or subsidy request. */
const ReportsOn = ({ refId }) => {
  const t = useT();
  const reports = useReports().reports.filter((report) => report.refId === refId);
  if (reports.length === 0) return null;
  return (
    <View>
      {reports.map((report) => (
        <ReportRow
          key={report.id}
          flush
          icon='file-sign'
          title={t('inspections.report')}
          report={report}
        />
      ))}
    </View>
  );
};

export default ReportsOn;
