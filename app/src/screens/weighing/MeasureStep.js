import Notice from '../../components/Notice';
import MeasureScreen from '../../components/weighing/MeasureScreen';
import { useT } from '../../i18n';
import CancelButton from './CancelButton';
import LinkedBags from './LinkedBags';
import { isBegun } from './useEntry';

const MeasureStep = ({ round }) => {
  const t = useT();
  const { entry, isResumed, typed, scanner, change, isSure, save, cancel } = round;
  const { name, leafBookNo } = entry.grower;

  return (
    <MeasureScreen
      title={name}
      subtitle={leafBookNo && t('scanning.book', { number: leafBookNo })}
      actions={<CancelButton isBegun={isBegun(entry)} onCancel={cancel} />}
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
      isSure={isSure}
      onSave={save}
    />
  );
};

export default MeasureStep;
