import SelectField from '../../components/form/SelectField';
import { useT } from '../../i18n';
import { optionsByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';

/** One of the grower's lands. An optional choice is left out while they have none. */
const LandChoice = (props) => {
  const t = useT();
  const { records } = useRecords('lands');
  const { optional } = props;
  if (optional && records.length === 0) return null;
  const options = optionsByName(records);
  return <SelectField name='landId' label={t('requests.land')} options={options} {...props} />;
};

export default LandChoice;
