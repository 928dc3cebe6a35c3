import RecordForm from '../../components/form/RecordForm';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import DistrictField from '../accounts/DistrictField';
import BoundaryField from './BoundaryField';

const LandFormScreen = ({ navigation, route }) => {
  const t = useT();
  const account = useAccount();
  const id = route.params?.id;
  return (
    <RecordForm
      kind='lands'
      id={id}
      title={id ? t('lands.edit') : t('lands.add')}
      initial={{ district: account?.district }}
      // A new land opens, because submitting it comes next.
      onSaved={id ? undefined : (land) => navigation.replace('Land', { id: land.id })}
      onDeleted={() => navigation.popTo('Lands')}
    >
      {({ record }) => (
        <>
          {record?.verification === 'verified' && <Notice message={t('lands.resubmits')} />}
          <TextField name='name' label={t('common.name')} />
          <SelectField
            name='tenure'
            label={t('lands.tenure')}
            labelOf={(tenure) => t(`lands.tenures.${tenure}`)}
          />
          <TextField
            name='variety'
            label={t('lands.variety')}
            hint={t('lands.varietyHint')}
            optional
          />
          <DistrictField />
          <BoundaryField />
        </>
      )}
    </RecordForm>
  );
};

export default LandFormScreen;
