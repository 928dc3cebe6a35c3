import { View } from 'react-native';
import Button from '../../components/Button';
import { useDeclared } from '../../components/declared';
import LanguageButton from '../../components/LanguageButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useAccount, useRecord } from '../../redux/hooks';
import useSignOut from '../sync/useSignOut';
import PersonBand from './PersonBand';

const ProfileScreen = ({ navigation }) => {
  const t = useT();
  const account = useAccount();
  const { screens } = useDeclared();
  const factory = useRecord('factories', account.factoryId);
  const signOut = useSignOut();
  const { name, role, phone, district, districts, passwordResetAt, sync } = account;
  const link = (screen, icon, title) =>
    screens[screen] && (
      <Row flush icon={icon} title={title} onPress={() => navigation.navigate(screen)} />
    );
  return (
    <Screen title={t('home.profile')} band={<PersonBand name={name} detail={t.role(role)} />}>
      <SummaryCard
        lines={[
          { label: t('common.phone'), value: phone },
          factory && { label: t('accounts.factory'), value: factory.name },
          {
            label: t('common.district'),
            value: (districts.length > 0 ? districts : [district]).map(t.district).join(', '),
          },
          passwordResetAt && { label: t('accounts.reset.last'), value: t.day(passwordResetAt) },
        ]}
      />
      <View>
        <Row
          flush
          icon='account-edit-outline'
          title={t('accounts.changeName')}
          sync={sync}
          onPress={() => navigation.navigate('ChangeName')}
        />
        <LanguageButton asRow flush />
        {link('ChangePassword', 'lock-outline', t('accounts.password.change'))}
        {link('Guide', 'help-circle-outline', t('guide.title'))}
      </View>
      <Button variant='outlined' icon='logout' label={t('accounts.signOut')} onPress={signOut} />
    </Screen>
  );
};

export default ProfileScreen;
