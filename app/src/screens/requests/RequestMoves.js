import { movesFor } from '@tea-grower/domain/requestStatus';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import { useT } from '../../i18n';
import { useAccount, useChanges } from '../../redux/hooks';

const ENDINGS = ['rejected', 'cancelled'];

/** A button for each step that the account may take. */
const RequestMoves = ({ request }) => {
  const t = useT();
  const changes = useChanges();
  const move = async (status) => {
    const label = t(`requests.moves.${status}`);
    const question = { title: label, message: t('requests.cannotUndo'), confirmLabel: label };
    if (ENDINGS.includes(status) && !(await confirm(question))) return;
    await changes.update('requests', request.id, { status });
  };
  return movesFor(useAccount(), request).map((status, index) => {
    const usual = index === 0 ? 'filled' : 'outlined';
    return (
      <Button
        key={status}
        variant={ENDINGS.includes(status) ? 'danger' : usual}
        label={t(`requests.moves.${status}`)}
        onPress={() => move(status)}
      />
    );
  });
};

export default RequestMoves;
