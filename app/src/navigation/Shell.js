import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, Platform, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Overlays from '../components/Overlays';
import Text from '../components/Text';
import { LanguageContext, translatorFor } from '../i18n';
import { useLanguage, useServerInfo } from '../redux/session';
import LanguageScreen from '../screens/entry/LanguageScreen';
import theme from '../themes';
import Root from './Root';

/** What surrounds every screen: the language, the demo's mark, room for the keyboard and overlays. */
const Shell = () => {
  const [chosen] = useLanguage();
  const language = chosen ?? 'en';
  const t = translatorFor(language);
  const isDemo = Boolean(useServerInfo()?.demo);
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (isDemo ? { ...insets, top: 0 } : insets), [insets, isDemo]);

  useEffect(() => {
    if (Platform.OS === 'web') globalThis.document.documentElement.lang = language;
  }, [language]);

  return (
    <LanguageContext.Provider value={language}>
      <StatusBar barStyle='dark-content' />
      <Overlays>
        <KeyboardAvoidingView behavior='padding' style={styles.app}>
          {isDemo && (
            <View style={[styles.demo, { paddingTop: insets.top }]}>
              <Text variant='fixed' color='waiting' align='center'>
                {t('shared.demo')}
              </Text>
            </View>
          )}
          <SafeAreaInsetsContext.Provider value={insetsBelow}>
            {chosen ? <Root /> : <LanguageScreen />}
          </SafeAreaInsetsContext.Provider>
        </KeyboardAvoidingView>
      </Overlays>
    </LanguageContext.Provider>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: theme.colors.ground },
  demo: { backgroundColor: theme.colors.waitingTint },
});

export default Shell;
