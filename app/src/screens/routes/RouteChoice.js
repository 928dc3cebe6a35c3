import { useState } from 'react';
import PickerButton from '../../components/form/PickerButton';
import RecordPicker from '../../components/RecordPicker';

/** Which of some named `records` a route is for. It shows once there is more than one to choose. */
const RouteChoice = ({ label, records, chosen, onChoose }) => {
  const [open, setOpen] = useState(false);
  if (records.length < 2) return null;
  const pick = ({ id }) => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <PickerButton label={label} text={chosen.name} onPress={() => setOpen(true)} />
      {open && (
        <RecordPicker
          title={label}
          records={records}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default RouteChoice;
