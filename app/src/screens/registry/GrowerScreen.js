import { isOffice } from '@tea-grower/domain/roles';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import IconButton from '../../components/IconButton';
import Line from '../../components/Line';
import MissingRecord from '../../components/MissingRecord';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SyncMark from '../../components/SyncMark';
import { LANGUAGE_NAMES, useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import CodeButton from '../accounts/CodeButton';
import ResetCodeButton from '../accounts/ResetCodeButton';
import GrowerCard from './GrowerCard';
import printCards from './printCards';
import TagButtons from './TagButtons';

const OfficeActions = ({ grower, center }) => {
  const t = useT();
  const { isAdmin } = useAccount();
  const { id, name, userId } = grower;
  return (
    <>
      <Button
        variant='outlined'
        icon='printer-outline'
        label={t('registry.cards.printOne')}
        onPress={() => printCards(t, [grower], center)}
      />
      <TagButtons grower={grower} />
      {!userId && (
        <CodeButton
          icon='cellphone-link'
          label={t('registry.claim.issue')}
          path={`/growers/${id}/claim-code`}
          instructions={t('registry.claim.instructions', { name, link: t('registry.join.title') })}
        />
      )}
      {userId && isAdmin && <ResetCodeButton userId={userId} name={name} />}
    </>
  );
};

const GrowerScreen = ({ navigation, route }) => {
  const t = useT();
  const mayEdit = isOffice(useAccount());
  const grower = useRecord('growers', route.params?.id);
  const center = useRecord('centers', grower?.centerId);
  const { loading } = useRecords('growers');
  if (!grower) return <MissingRecord title={t('registry.grower')} loading={loading} />;

  const { id, name, phone, language, nfcTagUid, userId, sync } = grower;
  const edit = () => navigation.navigate('GrowerForm', { id });
  const isRefused = sync?.state === 'refused';
  return (
    <Screen
      title={t('registry.grower')}
      actions={
        <>
          {phone && <CallButton name={name} phone={phone} />}
          {mayEdit && <IconButton icon='pencil' label={t('registry.edit')} onPress={edit} />}
        </>
      }
      footer={
        <Button
          icon='scale'
          label={t('registry.weigh')}
          onPress={() => navigation.navigate('Weigh', { growerId: id })}
        />
      }
    >
      {isRefused ? (
        <Notice
          tone='error'
          message={t.problem(sync.problem)}
          action={{ label: t('common.edit'), onPress: edit }}
        />
      ) : (
        <SyncMark sync={sync} />
      )}
      <GrowerCard grower={grower} hint={center?.name} />
      {phone && <Line label={t('common.phone')} value={phone} />}
      {language && <Line label={t('common.language')} value={LANGUAGE_NAMES[language]} />}
      <Line label={t('registry.tag.label')} value={nfcTagUid ?? t('registry.tag.none')} />
      <Line
        label={t('registry.ownAccount')}
        value={t(userId ? 'registry.hasAccount' : 'registry.noAccount')}
      />
      {mayEdit && !isRefused && <OfficeActions grower={grower} center={center} />}
    </Screen>
  );
};

export default GrowerScreen;
