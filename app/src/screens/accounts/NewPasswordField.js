import { newPassword } from '@tea-grower/domain/accountForms';
import PasswordField from '../../components/form/PasswordField';
import { useT } from '../../i18n';

const NewPasswordField = (props) => {
  const t = useT();
  return (
    <PasswordField
      isNew
      label={t('accounts.password.new')}
      hint={t('accounts.password.hint', { min: newPassword.params.min })}
      {...props}
    />
  );
};

export default NewPasswordField;
