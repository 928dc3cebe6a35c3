import { useMemo } from 'react';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';
import { daysText, priceText } from './describeService';

/** A provider's own services. */
const ServicesScreen = ({ navigation }) => {
  const t = useT();
  const { listed, loading } = useRecords('services');
  const services = useMemo(() => sortByName(listed), [listed]);
  return (
    <RecordList
      title={t('providers.services')}
      records={services}
      loading={loading}
      emptyHint={t('providers.noneOffered')}
      add={{ label: t('providers.add'), onPress: () => navigation.navigate('Service') }}
      renderRow={(service) => (
        <Row
          title={service.name}
          subtitle={[
            priceText(t, service),
            daysText(t, service),
            service.areas.map(t.district).join(', '),
          ].join('\n')}
          sync={service.sync}
          onPress={() => navigation.navigate('Service', { id: service.id })}
        />
      )}
    />
  );
};

export default ServicesScreen;
