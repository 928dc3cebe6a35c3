import { useFormState } from 'react-hook-form';
import { useT } from '../../i18n';
import Button from '../Button';
import Notice from '../Notice';
import FieldMessage from './FieldMessage';
import { useFormScope } from './FormScope';

/** A form's button, under any problem that belongs to no field on screen. */
const SubmitButton = ({ label, ...props }) => {
  const t = useT();
  const { control, submit, shown } = useFormScope();
  const { errors, isSubmitting } = useFormState({ control });
  const problem = errors.root?.form?.problem;
  // A text field scrolls into view as it takes the focus. Other fields may be out of sight.
  const wrong = [...shown].filter(([name]) => errors[name]);
  const mayBeUnseen = wrong.length > 0 && !wrong[0][1].current;
  return (
    <>
      {problem && <Notice tone='error' message={t.problem(problem)} />}
      {!problem && mayBeUnseen && <FieldMessage error={t('shared.form.checkFields')} />}
      <Button label={label ?? t('common.save')} onPress={submit} busy={isSubmitting} {...props} />
    </>
  );
};

export default SubmitButton;
