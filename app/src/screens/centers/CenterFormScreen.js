import { CARRIER_ROLES } from '@tea-grower/domain/roles';
import MultiSelectField from '../../components/form/MultiSelectField';
import RecordForm from '../../components/form/RecordForm';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import Heading from '../../components/Heading';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import DistrictField from '../accounts/DistrictField';
import LocationFields from './LocationFields';
import useGrowerCounts from './useGrowerCounts';

const StaffFields = () => {
  const t = useT();
  const { isAdmin } = useAccount();
  const people = sortByName(useRecords('users').records);
  const optionsOf = (roles) =>
    people
      .filter(({ role, status }) => roles.includes(role) && status !== 'pending')
      .map(({ id, name, role }) => ({ value: id, label: name, detail: t.role(role) }));
  return (
    <>
      {isAdmin && (
        <SelectField
          name='dealerId'
          label={t.role('dealer')}
          options={optionsOf(['dealer'])}
          optional
        />
      )}
      <MultiSelectField
        name='collectorIds'
        label={t('centers.collectors')}
        options={optionsOf(CARRIER_ROLES)}
        emptyHint={t('centers.noCollectors')}
        optional
      />
    </>
  );
};

const CenterFormScreen = ({ navigation, route }) => {
  const t = useT();
  const account = useAccount();
  const id = route.params?.id;
  const center = useRecord('centers', id);
  const hasGrowers = useGrowerCounts()(id) > 0;
  const mayStaff = account.isAdmin || account.role === 'dealer';
  const mayDelete = mayStaff || center?.sync?.state === 'refused';
  return (
    <RecordForm
      kind='centers'
      id={id}
      title={t(id ? 'centers.one' : 'centers.add')}
      initial={{ district: account.district }}
      deletable={mayDelete && !hasGrowers}
      onDeleted={() => navigation.popTo('Centers')}
    >
      <TextField name='name' label={t('common.name')} autoCapitalize='words' />
      <DistrictField />
      {mayStaff && <StaffFields />}
      <Heading>{t('centers.location')}</Heading>
      <LocationFields />
      {mayDelete && hasGrowers && <Text color='muted'>{t('centers.toDelete')}</Text>}
    </RecordForm>
  );
};

export default CenterFormScreen;
