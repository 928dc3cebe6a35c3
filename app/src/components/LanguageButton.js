import { useState } from 'react';
import { LANGUAGE_NAMES, translatorFor, useT } from '../i18n';
import { useLanguage } from '../redux/session';
import IconButton from './IconButton';
import LanguageChoices from './LanguageChoices';
import Row from './Row';
import Sheet from './Sheet';
import toast from './toast';

/** Changes the language at once, without leaving the screen. An icon, or with `asRow` a list row. */
const LanguageButton = ({ asRow, ...props }) => {
  const t = useT();
  const [, setLanguage] = useLanguage();
  const [open, setOpen] = useState(false);
  const opener = { icon: 'translate', testID: 'language', onPress: () => setOpen(true), ...props };
  const choose = (language) => {
    setOpen(false);
    setLanguage(language);
    toast(translatorFor(language)('shared.languageChanged'));
  };
  return (
    <>
      {asRow ? (
        <Row title={t('common.language')} subtitle={LANGUAGE_NAMES[t.language]} {...opener} />
      ) : (
        <IconButton label={t('common.language')} {...opener} />
      )}
      <Sheet visible={open} title={t('common.language')} onClose={() => setOpen(false)}>
        <LanguageChoices current={t.language} onChoose={choose} />
      </Sheet>
    </>
  );
};

export default LanguageButton;
