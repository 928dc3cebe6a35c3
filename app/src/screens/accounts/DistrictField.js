import SelectField from '../../components/form/SelectField';
import { useT } from '../../i18n';

const DistrictField = (props) => {
  const t = useT();
  return (
    <SelectField name='district' label={t('common.district')} labelOf={t.district} {...props} />
  );
};

export default DistrictField;
