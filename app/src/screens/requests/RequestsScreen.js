import { isOpenRequest } from '@tea-grower/domain/requestStatus';
import { isBuyer, isGrower } from '@tea-grower/domain/roles';
import { useState } from 'react';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import KIND_ICONS from './kindIcons';
import RequestRow from './RequestRow';
import ScanToWeigh from './ScanToWeigh';
import { useRequests } from './useRequests';

const sectionOf = (request) => (isOpenRequest(request) ? 'open' : 'finished');

const RequestsScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const isOwn = isGrower(account);
  const { requests, loading } = useRequests();
  const [choosing, setChoosing] = useState(false);
  const start = (kind) => {
    setChoosing(false);
    if (kind === 'service') navigation.navigate('Providers');
    else navigation.navigate('NewRequest', { kind });
  };
  return (
    <>
      <RecordList
        title={t('requests.title')}
        actions={isBuyer(account) && <ScanToWeigh />}
        records={requests}
        loading={loading}
        sections={{ keyOf: sectionOf, titleOf: (key) => t(`requests.sections.${key}`) }}
        emptyIcon='clipboard-text-clock'
        emptyHint={t(isOwn ? 'requests.noneSent' : 'requests.noneReceived')}
        add={isOwn ? { label: t('requests.add'), onPress: () => setChoosing(true) } : undefined}
        renderRow={(request) => <RequestRow request={request} />}
      />
      <Sheet visible={choosing} title={t('requests.add')} onClose={() => setChoosing(false)}>
        {Object.entries(KIND_ICONS).map(([kind, icon]) => (
          <Row
            key={kind}
            flush
            icon={icon}
            title={t(`requests.kinds.${kind}`)}
            subtitle={t(`requests.purposes.${kind}`)}
            onPress={() => start(kind)}
          />
        ))}
      </Sheet>
    </>
  );
};

export default RequestsScreen;
