import { signInFields } from '@tea-grower/domain/accountForms';
import { text } from '@tea-grower/domain/fields';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useDeclared } from '../../components/declared';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import PhoneField from '../../components/form/PhoneField';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import Wordmark from '../../components/Wordmark';
import { useT } from '../../i18n';
import { useServerAddress, useSession } from '../../redux/session';
import DemoAccounts from './DemoAccounts';

// A browser talks to the server that it loaded the app from.
const CHOOSES_SERVER = Platform.OS !== 'web';

const FIELDS = { ...signInFields, server: text({ max: 200, optional: !CHOOSES_SERVER }) };

const SignInScreen = ({ navigation }) => {
  const t = useT();
  const { signIn, ended } = useSession();
  const [address, setAddress] = useServerAddress();
  const [asksServer, setAsksServer] = useState(CHOOSES_SERVER && !address);
  const { links } = useDeclared();
  const form = useDomainForm({
    fields: FIELDS,
    initial: { server: address },
    onSubmit: ({ server, ...credentials }) => {
      if (asksServer) setAddress(server);
      return signIn(credentials);
    },
  });
  // Registering needs the server too, so a link first takes the address that was typed.
  const withServer = (next) =>
    form.attempt(() => {
      if (asksServer) setAddress(form.getValues('server') ?? '');
      next?.();
    });

  return (
    <FormScreen form={form} guarded={false} submitLabel={t('entry.signIn')} band={<Wordmark />}>
      {ended && <Notice tone='waiting' message={t('entry.sessionEnded')} />}
      <DemoAccounts />
      <Text>{t('entry.signInHint')}</Text>
      {asksServer && (
        <TextField
          name='server'
          label={t('entry.server')}
          hint={t('entry.serverHint')}
          inputMode='url'
          autoCapitalize='none'
          autoCorrect={false}
          onEndEditing={() => withServer()}
        />
      )}
      <PhoneField autoComplete='username' />
      <PasswordField />
      <View style={styles.links}>
        {links.map(({ key, label, screen }) => (
          <Button
            key={key}
            variant='plain'
            label={t(label)}
            onPress={() => withServer(() => navigation.navigate(screen))}
            style={styles.link}
          />
        ))}
        {CHOOSES_SERVER && !asksServer && (
          <Button variant='plain' label={t('entry.server')} onPress={() => setAsksServer(true)} />
        )}
      </View>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  link: { maxWidth: '100%' },
});

export default SignInScreen;
