import { useT } from '../../i18n';
import CodeButton from './CodeButton';

const ResetCodeButton = ({ userId, name }) => {
  const t = useT();
  return (
    <CodeButton
      icon='lock-reset'
      label={t('accounts.reset.issue')}
      path={`/users/${userId}/reset-code`}
      instructions={t('accounts.reset.instructions', { name, link: t('accounts.reset.link') })}
    />
  );
};

export default ResetCodeButton;
