import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';
import paramsOf from './paramsOf';
import RetypeWeighing from './RetypeWeighing';
import withWeighing from './withWeighing';

/** Puts right a weighing that the server refused, and sends it again under the same number. */
const CorrectWeighingScreen = ({ weighing, navigation }) => {
  const t = useT();
  const changes = useChanges();
  const problem = weighing.sync?.problem;

  const save = async (measure, grower) => {
    const who = grower && { growerId: grower.id, centerId: grower.centerId };
    await changes.update('weighings', weighing.id, { ...measure, ...who });
    navigation.replace('Receipt', paramsOf(weighing));
  };

  return (
    <RetypeWeighing
      weighing={weighing}
      subtitle={t.dateTime(weighing.at)}
      notice={problem && <Notice tone='error' message={t.problem(problem)} />}
      onSave={save}
    />
  );
};

export default withWeighing(CorrectWeighingScreen);
