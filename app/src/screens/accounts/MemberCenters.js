import { staffingWith, worksFor } from '@tea-grower/domain/records/centers';
import { View } from 'react-native';
import CheckRow from '../../components/CheckRow';
import Heading from '../../components/Heading';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import usePress from '../../components/usePress';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useChanges, useRecord, useRecords } from '../../redux/hooks';

const CenterRow = ({ center, member }) => {
  const t = useT();
  const changes = useChanges();
  const dealer = useRecord('users', center.dealerId);
  const isThere = worksFor(center, member);
  const [toggle] = usePress(() =>
    changes.update('centers', center.id, staffingWith(center, member, !isThere)),
  );
  return (
    <>
      <CheckRow
        label={center.name}
        detail={dealer && t('centers.dealerIs', { name: dealer.name })}
        checked={isThere}
        onChange={toggle}
      />
      <SyncMark sync={center.sync} />
    </>
  );
};

/** The centres, ticked where a collector or dealer works. */
const MemberCenters = ({ member }) => {
  const t = useT();
  const centers = sortByName(useRecords('centers').listed);
  return (
    <View>
      <Heading>{t('accounts.staff.worksAt')}</Heading>
      {centers.length === 0 && <Text color='muted'>{t('centers.addFirst')}</Text>}
      {centers.map((center) => (
        <CenterRow key={center.id} center={center} member={member} />
      ))}
    </View>
  );
};

export default MemberCenters;
