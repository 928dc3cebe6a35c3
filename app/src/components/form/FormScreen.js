import { useFormState } from 'react-hook-form';
import LanguageButton from '../LanguageButton';
import Screen from '../Screen';
import FormScope from './FormScope';
import SubmitButton from './SubmitButton';
import useLeaveGuard from './useLeaveGuard';

/**
 * A screen holding one form, with its button pinned at the bottom and `footer` under that. It asks
 * before typed text is left behind, unless `guarded` is false. Other props go to Screen.
 */
const FormScreen = ({
  form,
  submitLabel,
  readOnly,
  guarded = true,
  actions,
  footer,
  ...screen
}) => {
  const { isDirty } = useFormState({ control: form.control });
  useLeaveGuard(guarded && isDirty, form.working);
  return (
    <FormScope form={form}>
      <Screen
        {...screen}
        actions={
          <>
            {actions}
            <LanguageButton />
          </>
        }
        footer={
          readOnly ? (
            footer
          ) : (
            <>
              <SubmitButton label={submitLabel} />
              {footer}
            </>
          )
        }
      />
    </FormScope>
  );
};

export default FormScreen;
