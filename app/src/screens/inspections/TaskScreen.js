import Button from '../../components/Button';
import Heading from '../../components/Heading';
import LandSummary from '../../components/lands/LandSummary';
import MissingRecord from '../../components/MissingRecord';
import PhotoStrip from '../../components/photos/PhotoStrip';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useAccount, useRecord } from '../../redux/hooks';
import ReportsOn from './ReportsOn';
import { useTask } from './useTasks';

const subsidyLines = (t, { payload: { scheme, amountLkr } }) => [
  { label: t('requests.scheme'), value: t(`requests.schemes.${scheme}`) },
  { label: t('common.amount'), value: t.rupees(amountLkr) },
];

const TaskScreen = ({ navigation, route: { params } }) => {
  const t = useT();
  const account = useAccount();
  const { record, loading, isOpen, landId, landName, since } = useTask(params);
  // A subsidy's land is hidden from inspectors until its grower submits it.
  const land = useRecord('lands', landId);
  if (!record) return <MissingRecord title={t('inspections.queue')} loading={loading} />;

  const { id, growerId, growerName, payload } = record;
  const { taskType } = params;
  return (
    <Screen
      title={t(`inspections.types.${taskType}`)}
      footer={
        isOpen && (
          <Button
            label={t('inspections.write')}
            onPress={() => navigation.navigate('InspectionForm', { taskType, id })}
          />
        )
      }
    >
      <SummaryCard
        title={growerName}
        lines={[
          { label: t('inspections.submittedOn'), value: t.day(since) },
          !land && { label: t('lands.land'), value: landName },
          ...(payload ? subsidyLines(t, record) : []),
        ]}
      />
      {payload && <PhotoStrip urls={payload.photoUrls} />}
      <ReportsOn refId={id} />
      {land && payload && <Heading>{t('lands.land')}</Heading>}
      {land && <LandSummary land={land} showsUser />}
      <Button
        variant='outlined'
        icon='message-text-outline'
        label={t('inspections.message')}
        onPress={() =>
          navigation.navigate('Thread', { growerId, otherId: account.id, name: growerName })
        }
      />
    </Screen>
  );
};

export default TaskScreen;
