import confirm from '../../components/confirm';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import MeasureScreen from '../../components/weighing/MeasureScreen';
import { useT } from '../../i18n';
import LinkedBags from './LinkedBags';
import { isBegun } from './useEntry';

const MeasureStep = ({ round: { entry, isResumed, typed, scanner, change, save, cancel } }) => {
  const t = useT();
  const { name, leafBookNo } = entry.grower;

  const askToCancel = async () => {
    const question = {
      title: t('weighing.cancelTitle'),
      message: t('shared.form.leaveMessage'),
      confirmLabel: t('weighing.cancel'),
      cancelLabel: t('shared.form.stay'),
    };
    if (!isBegun(entry) || (await confirm(question))) cancel();
  };

  return (
    <MeasureScreen
      title={name}
      subtitle={leafBookNo && t('scanning.book', { number: leafBookNo })}
      actions={<IconButton icon='close' label={t('weighing.cancel')} onPress={askToCancel} />}
      notice={
        <>
          {isResumed && (
            <Notice
              tone='waiting'
              message={t('weighing.unfinished', { time: t.dateTime(entry.typedAt) })}
            />
          )}
          {scanner.problem && <Notice tone='error' message={t.problem(scanner.problem)} />}
        </>
      }
      beside={<LinkedBags typed={typed} onChange={change} />}
      typed={typed}
      onChange={(next) => {
        scanner.clearProblem();
        change(next);
      }}
      onSave={save}
    />
  );
};

export default MeasureStep;
