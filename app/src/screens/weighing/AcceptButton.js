import { dayOf, movedToDay, today } from '@tea-grower/domain/calendar';
import { day } from '@tea-grower/domain/fields';
import { useState } from 'react';
import Button from '../../components/Button';
import DateField from '../../components/form/DateField';
import FormScope from '../../components/form/FormScope';
import SubmitButton from '../../components/form/SubmitButton';
import useDomainForm from '../../components/form/useDomainForm';
import Sheet from '../../components/Sheet';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';

const FIELDS = { date: day() };

/** The office's yes to a doubtful weighing. After a wrong clock it first asks for the true day. */
const AcceptButton = ({ weighing: { id, at, review }, onAccepted }) => {
  const t = useT();
  const changes = useChanges();
  const [isAsking, setIsAsking] = useState(false);
  const isFuture = dayOf(at) > today();

  const accept = async (fields) => {
    await changes.act('weighings', id, 'accept', fields);
    toast(t('weighing.review.accepted'));
    onAccepted();
  };

  const form = useDomainForm({
    fields: FIELDS,
    initial: { date: isFuture ? today() : dayOf(at) },
    onSubmit: ({ date }) => accept({ at: movedToDay(at, date) }),
  });

  const label = t('weighing.review.accept');
  return (
    <FormScope form={form}>
      <Button
        label={label}
        onPress={() => (review === 'clock' || isFuture ? setIsAsking(true) : accept({}))}
      />
      <Sheet
        visible={isAsking}
        title={t('weighing.review.reasons.clock')}
        onClose={() => setIsAsking(false)}
        footer={<SubmitButton label={label} />}
      >
        <DateField label={t('weighing.review.trueDate')} />
      </Sheet>
    </FormScope>
  );
};

export default AcceptButton;
