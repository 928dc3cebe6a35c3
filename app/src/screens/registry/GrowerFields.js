import { suggestBookNo } from '@tea-grower/domain/bookNumbers';
import likelyDuplicates from '@tea-grower/domain/likelyDuplicates';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import ChipsField from '../../components/form/ChipsField';
import { useFormScope } from '../../components/form/FormScope';
import PhoneField from '../../components/form/PhoneField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import Notice from '../../components/Notice';
import { LANGUAGE_OPTIONS, useT } from '../../i18n';
import DistrictField from '../accounts/DistrictField';
import BookNoField from './BookNoField';
import Lookalikes from './Lookalikes';
import useRegistry from './useRegistry';

const TypedLookalikes = ({ growers }) => {
  const t = useT();
  const { control } = useFormScope();
  const name = useDeferredValue(useWatch({ control, name: 'name' }) ?? '');
  const phone = useDeferredValue(useWatch({ control, name: 'phone' }));
  const found = useMemo(() => likelyDuplicates({ name, phone }, growers), [name, phone, growers]);
  return <Lookalikes growers={found} message={t('registry.form.mayExist')} />;
};

/** Offers the chosen centre's next free number, until another is typed. */
const SuggestedBookNo = ({ growers }) => {
  const t = useT();
  const { control, getValues, resetField, working } = useFormScope();
  const centerId = useWatch({ control, name: 'centerId' });
  const suggestion = useMemo(() => suggestBookNo(growers, centerId), [growers, centerId]);
  const offered = useRef(null);
  useEffect(() => {
    if (working.current || getValues('leafBookNo') !== offered.current) return;
    offered.current = suggestion;
    resetField('leafBookNo', { defaultValue: suggestion });
  }, [suggestion, getValues, resetField, working]);
  return <BookNoField hint={t('registry.form.nextFree', { number: suggestion })} />;
};

/** The fields of a new grower, or of the `grower` being edited. */
const GrowerFields = ({ grower }) => {
  const t = useT();
  const { records, centerOptions } = useRegistry();
  // Otherwise a grower who has just been saved would be their own likely duplicate.
  const { working } = useFormScope();
  const others = useRef(records);
  if (!working.current) others.current = records;
  const readOnly = Boolean(grower?.userId);
  return (
    <>
      {readOnly && <Notice message={t('registry.form.ownsDetails')} />}
      <TextField
        name='name'
        label={t('common.name')}
        autoComplete='off'
        autoCapitalize='words'
        readOnly={readOnly}
      />
      <PhoneField optional autoComplete='off' readOnly={readOnly} />
      {!grower && <TypedLookalikes growers={others.current} />}
      <SelectField name='centerId' label={t('centers.one')} options={centerOptions} />
      {grower ? <BookNoField /> : <SuggestedBookNo growers={others.current} />}
      {!readOnly && (
        <ChipsField
          name='language'
          label={t('registry.form.language')}
          options={LANGUAGE_OPTIONS}
        />
      )}
      {grower && !readOnly && <DistrictField />}
    </>
  );
};

export default GrowerFields;
