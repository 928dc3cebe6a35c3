import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useSetting } from '../../redux/hooks';

/** Tells an account's owner of a reset, on each phone that they use, until they say they saw it. */
const ResetNotice = () => {
  const t = useT();
  const { passwordResetAt } = useAccount();
  const [seen, setSeen] = useSetting('resetSeen', null);
  if (!passwordResetAt || seen === passwordResetAt) return null;
  return (
    <Notice
      tone='waiting'
      icon='lock-reset'
      message={t('accounts.reset.notice', { time: t.dateTime(passwordResetAt) })}
      action={{ label: t('accounts.reset.wasMe'), onPress: () => setSeen(passwordResetAt) }}
    />
  );
};

export default ResetNotice;
