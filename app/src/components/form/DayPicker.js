import moment from 'moment';
import DatePicker from 'react-native-date-picker';
import { useT } from '../../i18n';

// The wheel shows the phone's own zone. A day goes in as noon there, and is read back there.
const noonOf = (day) => day && moment(`${day}T12:00`).toDate();

/** The phone's date wheel. Mount it to open it. */
const DayPicker = ({ title, day, earliest, latest, onPick, onClose }) => {
  const t = useT();
  return (
    <DatePicker
      modal
      open
      mode='date'
      theme='light'
      locale={t.language}
      title={title}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      date={noonOf(day)}
      minimumDate={noonOf(earliest)}
      maximumDate={noonOf(latest)}
      onConfirm={(date) => onPick(moment(date).format('YYYY-MM-DD'))}
      onCancel={onClose}
    />
  );
};

export default DayPicker;
