import { useState } from 'react';
import { useT } from '../../i18n';
import Button from '../Button';
import RecordPicker from '../RecordPicker';
import PickerButton from './PickerButton';
import useField from './useField';

/** The id of one of many `records`, found by searching. */
const RecordField = ({ name, records, subtitleOf, ...frame }) => {
  const t = useT();
  const { value, onChange, type, error } = useField(name);
  const [open, setOpen] = useState(false);
  const chosen = value && records.find(({ id }) => id === value);
  const choose = (id) => {
    onChange(id);
    setOpen(false);
  };
  return (
    <>
      <PickerButton
        text={chosen?.name}
        icon='magnify'
        error={error}
        onPress={() => setOpen(true)}
        {...frame}
      />
      {open && (
        <RecordPicker
          {...{ records, subtitleOf }}
          title={frame.label}
          onPick={({ id }) => choose(id)}
          onClose={() => setOpen(false)}
          footer={
            Boolean(type.optional && value) && (
              <Button
                variant='outlined'
                label={t('shared.form.none')}
                onPress={() => choose(null)}
              />
            )
          }
        />
      )}
    </>
  );
};

export default RecordField;
