import ChipsField from '../../components/form/ChipsField';
import MultiSelectField from '../../components/form/MultiSelectField';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import { weekdayName } from './describeService';

const ServiceScreen = ({ route }) => {
  const t = useT();
  const { district } = useAccount();
  return (
    <RecordForm
      kind='services'
      id={route.params?.id}
      title={t('requests.kinds.service')}
      initial={{ areas: [district], days: [] }}
    >
      <TextField name='name' label={t('providers.serviceName')} />
      <NumberField name='priceLkr' label={t('providers.price')} unit={t('common.rupees')} />
      <TextField name='unit' label={t('providers.unit')} hint={t('providers.unitHint')} />
      <ChipsField
        name='days'
        label={t('providers.days')}
        labelOf={(weekday) => weekdayName(t, weekday)}
      />
      <MultiSelectField name='areas' label={t('providers.areas')} labelOf={t.district} />
    </RecordForm>
  );
};

export default ServiceScreen;
