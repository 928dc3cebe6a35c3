import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { daysText, priceText, ratingText } from './describeService';

const ServiceCard = ({ service }) => {
  const t = useT();
  const lines = [
    { label: t.role('provider'), value: service.providerName },
    { label: t('common.phone'), value: service.providerPhone },
    { label: t('providers.price'), value: priceText(t, service) },
    { label: t('providers.days'), value: daysText(t, service) },
    { label: t('providers.ratings'), value: ratingText(t, service) },
  ];
  return (
    <SummaryCard title={service.name} lines={lines}>
      {service.providerAbout ? <Text>{service.providerAbout}</Text> : null}
    </SummaryCard>
  );
};

export default ServiceCard;
