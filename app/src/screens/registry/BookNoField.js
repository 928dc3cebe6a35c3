import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';

const BookNoField = (props) => {
  const t = useT();
  return (
    <TextField
      name='leafBookNo'
      label={t('registry.bookNo')}
      autoCapitalize='characters'
      autoComplete='off'
      autoCorrect={false}
      {...props}
    />
  );
};

export default BookNoField;
