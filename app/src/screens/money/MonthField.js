import { addMonths, thisMonth } from '@tea-grower/domain/calendar';
import SelectField from '../../components/form/SelectField';
import useField from '../../components/form/useField';
import { useT } from '../../i18n';

const MONTHS_BACK = 24;

/** A form's `month`, from `ahead` months after this one, and without those in `taken`. */
const MonthField = ({ ahead = 0, taken = [], ...props }) => {
  const t = useT();
  const { value: chosen } = useField('month');
  const recent = Array.from({ length: MONTHS_BACK + ahead + 1 }, (_, index) =>
    addMonths(thisMonth(), ahead - index),
  );
  const months = new Set([...recent.filter((month) => !taken.includes(month)), chosen]);
  return (
    <SelectField
      name='month'
      label={t('common.month')}
      options={[...months]
        .filter(Boolean)
        .sort()
        .reverse()
        .map((value) => ({ value, label: t.month(value) }))}
      {...props}
    />
  );
};

export default MonthField;
