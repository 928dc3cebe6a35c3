import { View } from 'react-native';
import CallButton from '../../components/CallButton';
import Heading from '../../components/Heading';
import Row from '../../components/Row';
import SummaryCard from '../../components/SummaryCard';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useT } from '../../i18n';

/** A centre's facts, with any further `lines`, and the people to call. */
const CenterDetails = ({ center, lines }) => {
  const t = useT();
  const { name, factoryName, district, lat, lng, contacts, sync } = center;
  return (
    <>
      <SummaryCard
        title={name}
        lines={[
          factoryName && { label: t('accounts.factory'), value: factoryName },
          { label: t('common.district'), value: t.district(district) },
          lat !== null && { label: t('centers.location'), value: `${lat}, ${lng}` },
          ...lines,
        ]}
      />
      <SyncMark sync={sync} />
      <View>
        <Heading>{t('centers.contacts')}</Heading>
        {contacts.length === 0 && <Text color='muted'>{t('centers.noContacts')}</Text>}
        {contacts.map((contact) => (
          <Row
            key={contact.id}
            flush
            avatar={contact.name}
            title={contact.name}
            subtitle={`${t.role(contact.role)} · ${contact.phone}`}
            trailing={<CallButton name={contact.name} phone={contact.phone} />}
          />
        ))}
      </View>
    </>
  );
};

export default CenterDetails;
