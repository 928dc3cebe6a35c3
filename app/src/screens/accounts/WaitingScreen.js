import { useFocusEffect } from '@react-navigation/native';
import { isBuyer } from '@tea-grower/domain/roles';
import { useCallback } from 'react';
import Button from '../../components/Button';
import LanguageButton from '../../components/LanguageButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useAccount, useSyncNow } from '../../redux/hooks';
import useSignOut from '../sync/useSignOut';
import PersonBand from './PersonBand';
import useFactories from './useFactories';

// An applicant often stands at the office desk while the admin approves them.
const ASK_EVERY_MS = 10_000;

const stateOf = ({ status, declinedAt }) => (declinedAt ? 'declined' : status);

const approverOf = (account) => {
  if (account.role === 'inspector') return 'inspector';
  return isBuyer(account) && account.factoryId ? 'factory' : 'district';
};

/** All that a pending or suspended account sees. Navigation leaves it when the status changes. */
const WaitingScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  const factory = useFactories().factories.find(({ id }) => id === account.factoryId);
  const state = stateOf(account);

  useFocusEffect(
    useCallback(() => {
      const timer = state === 'pending' ? setInterval(syncNow, ASK_EVERY_MS) : undefined;
      return () => clearInterval(timer);
    }, [state, syncNow]),
  );

  const check = async () => {
    const problem = await syncNow();
    if (problem) toast(t.problem(problem), 'waiting');
  };

  const explanation = state === 'pending' ? approverOf(account) : state;
  return (
    <Screen
      title={t('common.appName')}
      actions={<LanguageButton />}
      band={<PersonBand name={account.name} detail={t.role(account.role)} />}
      footer={
        state === 'declined' ? (
          <Button
            label={t('accounts.waiting.applyAgain')}
            onPress={() => navigation.navigate('ApplyAgain')}
          />
        ) : (
          <Button label={t('accounts.waiting.check')} onPress={check} />
        )
      }
    >
      <Notice
        tone={state === 'pending' ? 'waiting' : 'error'}
        title={t(`accounts.states.${state}`)}
        message={t(`accounts.waiting.why.${explanation}`)}
      />
      <SummaryCard
        lines={[
          { label: t('common.phone'), value: account.phone },
          factory && { label: t('accounts.factory'), value: factory.name },
          { label: t('common.district'), value: t.district(account.district) },
        ]}
      />
      <Button variant='outlined' icon='logout' label={t('accounts.signOut')} onPress={signOut} />
    </Screen>
  );
};

export default WaitingScreen;
