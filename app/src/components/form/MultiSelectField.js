import { useState } from 'react';
import { useT } from '../../i18n';
import Button from '../Button';
import CheckRow from '../CheckRow';
import Empty from '../Empty';
import Sheet from '../Sheet';
import optionsOf from './optionsOf';
import PickerButton from './PickerButton';
import useField from './useField';

/** Several of a list, ticked in a sheet. Give `options`, or `labelOf` for declared values. */
const MultiSelectField = ({ name, labelOf, options: given, emptyHint, ...frame }) => {
  const t = useT();
  const { value, onChange, type, error } = useField(name);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const options = given ?? optionsOf(type, labelOf);
  const chosen = value ?? [];
  const labels = options
    .filter((option) => chosen.includes(option.value))
    .map(({ label }) => label);
  return (
    <>
      <PickerButton
        text={labels.join(', ')}
        error={error}
        onPress={() => setOpen(true)}
        {...frame}
      />
      <Sheet
        visible={open}
        title={frame.label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {options.length === 0 && <Empty hint={emptyHint ?? t('shared.form.nothingToChoose')} />}
        {options.map((option) => (
          <CheckRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            checked={chosen.includes(option.value)}
            onChange={(checked) =>
              onChange(
                checked ? [...chosen, option.value] : chosen.filter((one) => one !== option.value),
              )
            }
          />
        ))}
      </Sheet>
    </>
  );
};

export default MultiSelectField;
