import { isBuyer, isGrower } from '@tea-grower/domain/roles';
import { useWatch } from 'react-hook-form';
import { useFormScope } from '../../components/form/FormScope';
import RecordField from '../../components/form/RecordField';
import SelectField from '../../components/form/SelectField';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import DistrictField from './DistrictField';
import useFactories from './useFactories';

const FactoryField = () => {
  const t = useT();
  const { factories, problem, reload } = useFactories();
  if (problem) {
    const retry = { label: t('common.retry'), onPress: reload };
    return (
      <Notice
        tone='error'
        title={t('accounts.factory')}
        message={t.problem(problem)}
        action={retry}
      />
    );
  }
  return (
    <RecordField
      name='factoryId'
      label={t('accounts.factory')}
      hint={t('accounts.register.factoryHint')}
      records={factories}
      subtitleOf={({ district }) => t.district(district)}
    />
  );
};

/** What someone applies as, and where. */
const ApplicationFields = () => {
  const t = useT();
  const role = useWatch({ control: useFormScope().control, name: 'role' });
  return (
    <>
      <SelectField
        name='role'
        label={t('accounts.role')}
        labelOf={t.role}
        hint={role && !isGrower({ role }) ? t('accounts.register.needsApproval') : undefined}
      />
      <DistrictField />
      {isBuyer({ role }) && <FactoryField />}
    </>
  );
};

export default ApplicationFields;
