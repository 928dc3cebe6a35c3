import { View } from 'react-native';
import CheckRow from '../CheckRow';
import FieldMessage from './FieldMessage';
import useField from './useField';

const SwitchField = ({ name, label, hint, readOnly }) => {
  const { value, onChange, error } = useField(name);
  return (
    <View>
      <CheckRow
        role='switch'
        label={label}
        detail={hint}
        checked={value}
        onChange={onChange}
        disabled={readOnly}
      />
      <FieldMessage error={error} />
    </View>
  );
};

export default SwitchField;
