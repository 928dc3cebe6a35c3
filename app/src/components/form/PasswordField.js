import { useState } from 'react';
import { useT } from '../../i18n';
import IconButton from '../IconButton';
import TextField from './TextField';

/** `isNew` tells password managers that a password is being chosen. */
const PasswordField = ({ isNew, ...props }) => {
  const t = useT();
  const [visible, setVisible] = useState(false);
  return (
    <TextField
      name='password'
      label={t('common.password')}
      secureTextEntry={!visible}
      autoCapitalize='none'
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          color='muted'
          label={t(visible ? 'shared.form.hidePassword' : 'shared.form.showPassword')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
