import { today } from '@tea-grower/domain/calendar';
import { isOfferedOn } from '@tea-grower/domain/records/services';
import { useEffect } from 'react';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import PhotosField from '../../components/form/PhotosField';
import SelectField from '../../components/form/SelectField';
import useTypedValues from '../../components/form/useTypedValues';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import { watchLocation } from '../../services/location';
import { daysText } from '../providers/describeService';
import ServiceCard from '../providers/ServiceCard';
import LandChoice from './LandChoice';

export const NoCenterNotice = () => {
  const t = useT();
  const grower = useRecord('growers', useAccount().growerId);
  return grower && !grower.centerId ? (
    <Notice tone='waiting' message={t.problem({ code: 'no_center' })} />
  ) : null;
};

const CollectionFields = () => {
  const t = useT();
  useEffect(() => watchLocation(), []);
  return (
    <>
      <NoCenterNotice />
      <DateField earliest={today()} />
      <NumberField name='estimatedKg' label={t('requests.estimatedKg')} unit={t('common.kg')} />
      <LandChoice optional />
      <Notice icon='map-marker-outline' message={t('requests.sharesPosition')} />
    </>
  );
};

const SubsidyFields = ({ navigation }) => {
  const t = useT();
  const { records: lands, loading } = useRecords('lands');
  const addLand = { label: t('requests.addLand'), onPress: () => navigation.navigate('Lands') };
  return (
    <>
      {lands.length === 0 && !loading && (
        <Notice tone='waiting' message={t('requests.needsLand')} action={addLand} />
      )}
      <SelectField
        name='scheme'
        label={t('requests.scheme')}
        labelOf={(scheme) => t(`requests.schemes.${scheme}`)}
      />
      <LandChoice />
      <NumberField name='amountLkr' label={t('requests.amountAsked')} unit={t('common.rupees')} />
      <PhotosField optional />
    </>
  );
};

const ServiceFields = ({ form }) => {
  const t = useT();
  const { serviceId, date } = useTypedValues(form);
  const service = useRecord('services', serviceId);
  return (
    <>
      {service && <ServiceCard service={service} />}
      <DateField earliest={today()} />
      {service && !isOfferedOn(service, date) && (
        <Notice tone='waiting' message={t('providers.offDay', { days: daysText(t, service) })} />
      )}
    </>
  );
};

/** The fields of each kind of request. */
export const PAYLOAD_FORMS = {
  collection: CollectionFields,
  subsidy: SubsidyFields,
  service: ServiceFields,
};
