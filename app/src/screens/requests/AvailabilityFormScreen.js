import { addDays, today } from '@tea-grower/domain/calendar';
import Problem from '@tea-grower/domain/Problem';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import LandChoice from './LandChoice';
import { NoCenterNotice } from './payloadForms';
import { monthsAround } from './useRequests';

const AvailabilityFormScreen = ({ route }) => {
  const t = useT();
  const { id, day } = route.params ?? {};
  const { records } = useRecords('availability', monthsAround(0, 12));
  const oncePerDay = (input) => {
    if (records.some((other) => other.date === input.date && other.id !== id))
      throw new Problem('availability_exists', { field: 'date' });
    return input;
  };
  return (
    <RecordForm
      kind='availability'
      id={id}
      period={day}
      prepare={oncePerDay}
      title={t('requests.availability.title')}
      initial={{ date: addDays(today(), 1) }}
    >
      {({ record }) => {
        const isFixed = Boolean(record) && record.sync?.state !== 'refused';
        return (
          <>
            <NoCenterNotice />
            <DateField earliest={today()} readOnly={isFixed} />
            <NumberField name='kg' label={t('requests.availability.kg')} unit={t('common.kg')} />
            <LandChoice
              optional
              readOnly={isFixed}
              hint={t('requests.availability.sharesPosition')}
            />
          </>
        );
      }}
    </RecordForm>
  );
};

export default AvailabilityFormScreen;
