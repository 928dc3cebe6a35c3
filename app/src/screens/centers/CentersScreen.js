import { isOffice } from '@tea-grower/domain/roles';
import { useMemo } from 'react';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecords } from '../../redux/hooks';
import useGrowerCounts from './useGrowerCounts';

const CentersScreen = ({ navigation }) => {
  const t = useT();
  const mayAdd = isOffice(useAccount());
  const { listed, loading } = useRecords('centers');
  const centers = useMemo(() => sortByName(listed), [listed]);
  const countAt = useGrowerCounts();
  return (
    <RecordList
      title={t('centers.title')}
      records={centers}
      loading={loading}
      emptyIcon='store-marker-outline'
      emptyHint={t(mayAdd ? 'centers.addFirst' : 'centers.notAssigned')}
      add={mayAdd && { label: t('centers.add'), onPress: () => navigation.navigate('CenterForm') }}
      renderRow={({ id, name, sync }) => (
        <Row
          icon='store-marker-outline'
          title={name}
          subtitle={t('centers.growerCount', { count: countAt(id), number: t.number(countAt(id)) })}
          sync={sync}
          onPress={() =>
            navigation.navigate(sync?.state === 'refused' ? 'CenterForm' : 'Center', { id })
          }
        />
      )}
    />
  );
};

export default CentersScreen;
