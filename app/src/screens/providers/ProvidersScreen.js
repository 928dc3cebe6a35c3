import { covers } from '@tea-grower/domain/records/services';
import { useMemo } from 'react';
import Badge from '../../components/Badge';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import { daysText, priceText, ratingText } from './describeService';

const textsOf = ({ name, providerName }) => [name, providerName];

/** The services that a grower can ask for. */
const ProvidersScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const grower = useRecord('growers', account.growerId) ?? account;
  const { records: lands } = useRecords('lands');
  const { records, loading } = useRecords('services');
  const offered = useMemo(
    () => sortByName(records.filter((service) => covers(service, grower, lands))),
    [records, grower, lands],
  );
  return (
    <RecordList
      title={t('providers.services')}
      records={offered}
      loading={loading}
      search={{ label: t('common.search'), textsOf }}
      emptyHint={t('providers.noneNearby')}
      renderRow={(service) => (
        <Row
          title={service.name}
          subtitle={[service.providerName, priceText(t, service), daysText(t, service)].join('\n')}
          badge={<Badge icon='star' label={ratingText(t, service)} />}
          onPress={() =>
            navigation.navigate('NewRequest', { kind: 'service', serviceId: service.id })
          }
        />
      )}
    />
  );
};

export default ProvidersScreen;
