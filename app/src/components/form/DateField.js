import { today } from '@tea-grower/domain/calendar';
import { useState } from 'react';
import { useT } from '../../i18n';
import DayPicker from './DayPicker';
import PickerButton from './PickerButton';
import useField from './useField';

/** A day, as YYYY-MM-DD. Days after today are offered only if the field's declaration allows them. */
const DateField = ({ name = 'date', earliest, ...props }) => {
  const t = useT();
  const { value, onChange, type, error } = useField(name);
  const [open, setOpen] = useState(false);
  const frame = { label: t('common.date'), ...props };
  return (
    <>
      <PickerButton
        text={value && t.day(value)}
        icon='calendar-month-outline'
        error={error}
        onPress={() => setOpen(true)}
        {...frame}
      />
      {open && (
        <DayPicker
          title={frame.label}
          day={value ?? today()}
          earliest={earliest}
          latest={type.future ? undefined : today()}
          onPick={(day) => {
            onChange(day);
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
