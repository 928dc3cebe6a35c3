import { View } from 'react-native';
import Heading from '../../components/Heading';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { STATUS_LOOKS } from './StatusBadge';

const Timeline = ({ steps }) => {
  const t = useT();
  return (
    <View>
      <Heading>{t('requests.timeline')}</Heading>
      {steps.map(({ status, at, by }) => (
        <Row
          key={status}
          flush
          icon={STATUS_LOOKS[status].icon}
          title={t(`requests.statuses.${status}`)}
          subtitle={`${t.dateTime(at)}\n${by}`}
        />
      ))}
    </View>
  );
};

export default Timeline;
