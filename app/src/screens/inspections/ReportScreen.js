import { View } from 'react-native';
import Heading from '../../components/Heading';
import MissingRecord from '../../components/MissingRecord';
import Notice from '../../components/Notice';
import PhotoStrip from '../../components/photos/PhotoStrip';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useRecord, useRecords } from '../../redux/hooks';
import DecisionBadge from './DecisionBadge';
import Signature from './Signature';

const ReportScreen = ({ route }) => {
  const t = useT();
  const report = useRecord('inspections', route.params?.id);
  const { loading } = useRecords('inspections');
  const title = t('inspections.report');
  if (!report) return <MissingRecord title={title} loading={loading} />;

  const { growerName, landName } = report;
  return (
    <Screen title={title}>
      <SyncMark sync={report.sync} />
      <DecisionBadge report={report} />
      {report.outdated && <Notice tone='waiting' message={t('inspections.outdated')} />}
      <SummaryCard
        title={t(`inspections.types.${report.taskType}`)}
        lines={[
          growerName && { label: t.role('grower'), value: growerName },
          landName && { label: t('lands.land'), value: landName },
          { label: t.role('inspector'), value: report.inspectorName },
          { label: t('common.date'), value: t.day(report.at) },
        ]}
      />
      <View>
        <Heading>{t('inspections.findings')}</Heading>
        <Text>{report.findings}</Text>
      </View>
      <PhotoStrip urls={report.photoUrls} />
      <Heading>{t('inspections.inspectorSig')}</Heading>
      <Signature svg={report.inspectorSig} />
      <Heading>{t('inspections.growerSig')}</Heading>
      <Signature svg={report.growerSig} />
    </Screen>
  );
};

export default ReportScreen;
