import { Fragment, useState } from 'react';
import { useT } from '../i18n';
import Button from './Button';
import Chips from './Chips';
import IconButton from './IconButton';
import Sheet from './Sheet';
import Text from './Text';

/** The filter button, with a count of those in use, and its sheet. `chosen` is values by filter name. */
const Filters = ({ filters, chosen, onChange }) => {
  const t = useT();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const count = filters.filter(({ name }) => (chosen[name] ?? null) !== null).length;
  return (
    <>
      <IconButton
        icon='tune-variant'
        label={t('shared.list.filters')}
        count={count}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('shared.list.filters')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {filters.map(({ name, label, options }) => (
          <Fragment key={name}>
            <Text variant='strong'>{label}</Text>
            <Chips
              label={label}
              options={[{ value: null, label: t('common.all') }, ...options]}
              value={chosen[name] ?? null}
              onChange={(value) => onChange({ ...chosen, [name]: value })}
            />
          </Fragment>
        ))}
        {count > 0 && (
          <Button
            variant='plain'
            label={t('shared.list.clearFilters')}
            onPress={() => onChange({})}
          />
        )}
      </Sheet>
    </>
  );
};

export default Filters;
