import { dayOf } from '@tea-grower/domain/calendar';
import { sameValue } from '@tea-grower/domain/sameValue';
import { typedMeasureOf, withBag } from '@tea-grower/domain/typedMeasure';
import { deliveriesOf, doubtsAbout, recentPeriods } from '@tea-grower/domain/weighingHabits';
import { useRef, useState } from 'react';
import useLeaveGuard from '../../components/form/useLeaveGuard';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import ScanSheet from '../../components/scanning/ScanSheet';
import useScanner from '../../components/scanning/useScanner';
import MeasureScreen from '../../components/weighing/MeasureScreen';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import confirmDoubts from './confirmDoubts';
import LinkedBags from './LinkedBags';
import { nameOf } from './wordReceipt';

/** A weighing's form, filled in, to put right. `onSave` gets the measure, and the grower if changed. */
const RetypeWeighing = ({ weighing, subtitle, notice, asksGrower = false, onSave }) => {
  const t = useT();
  const [typed, setTyped] = useState(() => typedMeasureOf(weighing));
  const [grower, setGrower] = useState();
  const [isChoosing, setIsChoosing] = useState(asksGrower && !weighing.check);
  const isSaving = useRef(false);
  const { problem } = useScanner({
    enabled: !isChoosing,
    onBag: (bagId) => setTyped(withBag(typed, bagId)),
  });
  useLeaveGuard(Boolean(grower) || !sameValue(typed, typedMeasureOf(weighing)), isSaving);

  const { records: history } = useRecords('weighings', recentPeriods(dayOf(weighing.at)));
  const name = grower?.name ?? nameOf(weighing, t);

  const isSure = (measure) => {
    if (weighing.check) return true;
    const others = history.filter(({ id }) => id !== weighing.id);
    const deliveries = deliveriesOf(grower ?? { id: weighing.growerId, formerIds: [] }, others);
    const doubts = doubtsAbout({ ...weighing, ...measure }, deliveries);
    return confirmDoubts(doubts, { name, ...measure }, t);
  };

  const save = async (measure) => {
    isSaving.current = true;
    try {
      await onSave(measure, grower);
    } finally {
      isSaving.current = false;
    }
  };

  return (
    <MeasureScreen
      title={name}
      subtitle={subtitle}
      graded={!weighing.check}
      actions={
        !weighing.check && (
          <IconButton
            icon='account-switch-outline'
            label={t('weighing.changeGrower')}
            onPress={() => setIsChoosing(true)}
          />
        )
      }
      notice={problem ? <Notice tone='error' message={t.problem(problem)} /> : notice}
      beside={<LinkedBags typed={typed} onChange={setTyped} />}
      typed={typed}
      onChange={setTyped}
      isSure={isSure}
      onSave={save}
    >
      {isChoosing && (
        <ScanSheet
          title={t('weighing.changeGrower')}
          onClose={() => setIsChoosing(false)}
          onGrower={(chosen) => {
            setGrower(chosen);
            setIsChoosing(false);
          }}
        />
      )}
    </MeasureScreen>
  );
};

export default RetypeWeighing;
