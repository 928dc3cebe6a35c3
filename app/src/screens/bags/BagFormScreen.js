import Problem from '@tea-grower/domain/Problem';
import { worksAt } from '@tea-grower/domain/roles';
import { searchKey } from '@tea-grower/domain/search';
import RecordForm from '../../components/form/RecordForm';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';
import { optionsByName } from '../../i18n/names';
import { useAccount, useRecords } from '../../redux/hooks';

const BagFormScreen = ({ navigation, route }) => {
  const t = useT();
  const id = route.params?.id;
  const account = useAccount();
  const { records: bags } = useRecords('bags');
  const centers = useRecords('centers').records.filter((one) => worksAt(account, one));

  const checkNumber = (input) => {
    const key = searchKey(input.label ?? '');
    if (bags.some((bag) => bag.id !== id && bag.label && searchKey(bag.label) === key)) {
      throw new Problem('bag_number_taken', { field: 'label' });
    }
    return input;
  };

  return (
    <RecordForm
      kind='bags'
      id={id}
      title={t(id ? 'bags.one' : 'bags.add')}
      initial={{ centerId: account.centerIds[0] }}
      prepare={checkNumber}
      onSaved={(bag) => (id ? navigation.goBack() : navigation.replace('Bag', { id: bag.id }))}
      onDeleted={() => navigation.popTo('Bags')}
    >
      <TextField
        name='label'
        label={t('bags.label')}
        hint={t('bags.labelHint')}
        autoCapitalize='characters'
        optional
      />
      {centers.length > 1 && (
        <SelectField
          name='centerId'
          label={t('bags.center')}
          options={optionsByName(centers)}
          optional
        />
      )}
    </RecordForm>
  );
};

export default BagFormScreen;
