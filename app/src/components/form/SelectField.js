import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useT } from '../../i18n';
import ChosenValue from './ChosenValue';
import FieldFrame from './FieldFrame';
import optionsOf from './optionsOf';
import useField from './useField';

// The library calls its own onValueChange whenever `items` change, which would wipe a choice whose
// options are still loading. The inner picker's is called only by the user.
const ignore = () => {};

/** One of a short list, in the platform's own picker. Give `options`, or `labelOf` for declared values. */
const SelectField = ({ name, labelOf, options: given, ...frame }) => {
  const t = useT();
  const { value, onChange, type, error } = useField(name);
  const [focused, setFocused] = useState(false);
  const options = given ?? optionsOf(type, labelOf);
  const text = options.find((option) => option.value === value)?.label;
  const shown = <ChosenValue text={text} />;
  const labelled = { accessibilityLabel: frame.label };
  return (
    <FieldFrame error={error} focused={focused} {...frame}>
      <View style={styles.fill}>
        {Platform.OS === 'web' && <View aria-hidden>{shown}</View>}
        <PickerSelect
          value={value ?? ''}
          items={options.map((option) => ({ ...option, key: String(option.value) }))}
          placeholder={{
            value: '',
            label: t(type.optional ? 'shared.form.none' : 'shared.form.choose'),
          }}
          disabled={frame.readOnly}
          doneText={t('common.done')}
          onValueChange={ignore}
          pickerProps={{
            ...labelled,
            onValueChange: (_, index) => onChange(options[index - 1]?.value ?? null),
            onFocus: () => setFocused(true),
            onBlur: () => setFocused(false),
          }}
          touchableWrapperProps={
            Platform.OS === 'ios'
              ? { ...labelled, accessibilityRole: 'button', accessibilityValue: { text } }
              : {}
          }
          fixAndroidTouchableBug
          style={pickerStyles}
        >
          {shown}
        </PickerSelect>
      </View>
    </FieldFrame>
  );
};

const COVER = { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' };

const pickerStyles = {
  // The browser's select lies unseen over our own text, which can wrap.
  viewContainer: Platform.OS === 'web' ? COVER : {},
  inputWeb: { ...COVER, opacity: 0, fontSize: 16, cursor: 'pointer' },
  // With the New Architecture this view swallows the tap that should open the picker.
  inputIOSContainer: { pointerEvents: 'none' },
  chevronContainer: { opacity: 0 },
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default SelectField;
