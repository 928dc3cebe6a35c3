import confirm from '../../components/confirm';
import IconButton from '../../components/IconButton';
import { useT } from '../../i18n';

/** Gives up the weighing being typed, after asking if any of it `isBegun`. */
const CancelButton = ({ isBegun, onCancel }) => {
  const t = useT();
  const askToCancel = async () => {
    const question = {
      title: t('weighing.cancelTitle'),
      message: t('shared.form.leaveMessage'),
      confirmLabel: t('weighing.cancel'),
      cancelLabel: t('shared.form.stay'),
    };
    if (!isBegun || (await confirm(question))) onCancel();
  };
  return <IconButton icon='close' label={t('weighing.cancel')} onPress={askToCancel} />;
};

export default CancelButton;
