import { useT } from '../../i18n';
import TextField from './TextField';

const PhoneField = (props) => {
  const t = useT();
  return (
    <TextField
      name='phone'
      label={t('common.phone')}
      inputMode='tel'
      autoComplete='tel'
      {...props}
    />
  );
};

export default PhoneField;
