import Notice from '../../components/Notice';
import MeasureScreen from '../../components/weighing/MeasureScreen';
import { useT } from '../../i18n';
import CancelButton from './CancelButton';
import LinkedBags from './LinkedBags';
import { isBegun } from './useEntry';

const MeasureStep = ({ round: { entry, isResumed, typed, scanner, change, save, cancel } }) => {
  const t = useT();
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
      onSave={save}
    />
  );
};

export default MeasureStep;
