import { useMemo } from 'react';
import areaTexts from '../../components/lands/areaTexts';
import VerificationBadge from '../../components/lands/VerificationBadge';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';

const LandsScreen = ({ navigation }) => {
  const t = useT();
  const { listed, loading } = useRecords('lands');
  const lands = useMemo(() => sortByName(listed), [listed]);
  return (
    <RecordList
      title={t('lands.lands')}
      records={lands}
      loading={loading}
      emptyHint={t('lands.none')}
      emptyIcon='map-outline'
      add={{ label: t('lands.add'), onPress: () => navigation.navigate('LandForm') }}
      renderRow={(land) => {
        const area = areaTexts(t, land.areaHa);
        return (
          <Row
            title={land.name}
            subtitle={area.acres}
            figure={area.hectares}
            badge={<VerificationBadge land={land} />}
            sync={land.sync}
            onPress={() => navigation.navigate('Land', { id: land.id })}
          />
        );
      }}
    />
  );
};

export default LandsScreen;
