import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import DecisionBadge from './DecisionBadge';

const ReportRow = ({ report, ...row }) => {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Row
      subtitle={t.day(report.at)}
      badge={<DecisionBadge report={report} />}
      sync={report.sync}
      onPress={() => navigation.navigate('InspectionReport', { id: report.id })}
      {...row}
    />
  );
};

export default ReportRow;
