import confirm from '../../components/confirm';
import { useT } from '../../i18n';
import { useSyncStatus } from '../../redux/hooks';
import { useSession } from '../../redux/session';

/** Gives a function that asks, saying how many changes are unsent, and then signs out. */
export default () => {
  const t = useT();
  const { signOut } = useSession();
  const { waiting, attention } = useSyncStatus();
  const unsent = waiting + attention;
  return async () => {
    const isSure = await confirm({
      title: t('sync.signOut.title'),
      message: t(`sync.signOut.${unsent > 0 ? 'unsent' : 'allSent'}`, { number: t.number(unsent) }),
      confirmLabel: t('sync.signOut.confirm'),
    });
    if (isSure) signOut();
  };
};
