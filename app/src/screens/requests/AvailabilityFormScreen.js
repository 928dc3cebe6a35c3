import { addDays, today } from '@tea-grower/domain/calendar';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import { useT } from '../../i18n';
import LandChoice from './LandChoice';
import { NoCenterNotice } from './payloadForms';

const AvailabilityFormScreen = ({ route }) => {
  const t = useT();
  const { id, day } = route.params ?? {};
  return (
    <RecordForm
      kind='availability'
      id={id}
      period={day}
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
