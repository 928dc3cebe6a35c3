import { receiptNumber } from '@tea-grower/domain/receipt';
import weighings from '@tea-grower/domain/records/weighings';
import { useRef, useState } from 'react';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';
import paramsOf from './paramsOf';
import RetypeWeighing from './RetypeWeighing';
import WeighingRow from './WeighingRow';
import withWeighing from './withWeighing';

const FIELDS = { reason: weighings.actions.void.fields.reason };
const COMMON_REASONS = ['weight', 'grower', 'twice'];

/** Asks why, then voids a weighing: alone, or as one change with its replacement. */
const VoidWeighingScreen = ({ weighing, navigation }) => {
  const t = useT();
  const changes = useChanges();
  const [reasonToRetype, setReasonToRetype] = useState(null);
  const isVoidOnly = useRef(false);

  const form = useDomainForm({
    fields: FIELDS,
    onSubmit: async ({ reason }) => {
      if (!isVoidOnly.current) return setReasonToRetype(reason);
      await changes.act('weighings', weighing.id, 'void', { reason });
      return navigation.goBack();
    },
  });

  const voidOnly = async () => {
    isVoidOnly.current = true;
    await form.submit();
    isVoidOnly.current = false;
  };

  const replace = async (measure, grower) => {
    const replacement = { ...measure, id: changes.newId() };
    await changes.act('weighings', weighing.id, 'void', {
      reason: reasonToRetype,
      replacement,
      growerId: grower?.id,
    });
    // The round finds the replacement itself. A receipt behind this screen is turned to it.
    const cameFromReceipt = navigation.getState().routes.at(-2)?.name === 'Receipt';
    if (cameFromReceipt) navigation.popTo('Receipt', paramsOf({ ...weighing, ...replacement }));
    else navigation.goBack();
  };

  if (reasonToRetype) {
    return (
      <RetypeWeighing
        weighing={weighing}
        subtitle={t('weighing.receipt.replaces', { number: receiptNumber(weighing.id) })}
        asksGrower={reasonToRetype === t('weighing.void.reasons.grower')}
        onSave={replace}
      />
    );
  }

  const reasons = COMMON_REASONS.map((key) => t(`weighing.void.reasons.${key}`));
  return (
    <FormScreen
      form={form}
      title={t('weighing.void.title')}
      submitLabel={t('weighing.void.again')}
      footer={<Button variant='danger' label={t('weighing.void.only')} onPress={voidOnly} />}
    >
      <WeighingRow flush weighing={weighing} />
      <Chips
        label={t('weighing.void.reason')}
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={form.watch('reason')}
        onChange={(reason) => {
          form.clearErrors();
          form.setValue('reason', reason);
        }}
      />
      <TextField name='reason' label={t('weighing.void.reason')} />
      <Text color='muted'>{t('weighing.void.explain')}</Text>
    </FormScreen>
  );
};

export default withWeighing(VoidWeighingScreen);
