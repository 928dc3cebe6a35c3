import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import Touchable from '../Touchable';
import ChosenValue from './ChosenValue';
import FieldFrame from './FieldFrame';

/** A field that shows `text`, and opens a picker of its own when pressed. */
const PickerButton = ({ text, icon, onPress, ...frame }) => {
  const t = useT();
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${text || t('shared.form.choose')}`}
        disabled={frame.readOnly}
        onPress={onPress}
        style={styles.button}
      >
        <ChosenValue text={text} icon={icon} />
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default PickerButton;
