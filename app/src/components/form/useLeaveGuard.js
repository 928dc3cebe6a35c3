import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useT } from '../../i18n';
import confirm from '../confirm';

/** Asks before the screen is left while `isDirty`, unless the ref `excused` holds true. */
export default (isDirty, excused) => {
  const t = useT();
  const navigation = useNavigation();
  useEffect(() => {
    if (!isDirty) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (excused?.current) return;
      event.preventDefault();
      const leave = await confirm({
        title: t('shared.form.leaveTitle'),
        message: t('shared.form.leaveMessage'),
        confirmLabel: t('shared.form.leave'),
        cancelLabel: t('shared.form.stay'),
      });
      if (leave) navigation.dispatch(event.data.action);
    });
  }, [isDirty, excused, navigation, t]);

  // A browser asks in its own words before the page is closed or reloaded.
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return undefined;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener('beforeunload', ask);
    return () => globalThis.removeEventListener('beforeunload', ask);
  }, [isDirty]);
};
