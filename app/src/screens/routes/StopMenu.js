import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useT } from '../../i18n';

/** Moves a stop without dragging, for long routes and screen readers. */
const StopMenu = ({ stop, plan, onClose }) => {
  const t = useT();
  const index = plan.stops.findIndex(({ id }) => id === stop.id);
  const places = { first: 0, earlier: index - 1, later: index + 1, last: plan.stops.length };
  const closing = (change) => async () => {
    await change();
    onClose();
  };
  return (
    <Sheet title={stop.grower.name} onClose={onClose}>
      {Object.entries(places).map(([name, place]) => (
        <Button
          key={name}
          variant='outlined'
          label={t(`routes.moves.${name}`)}
          onPress={closing(() => plan.move(stop.id, place))}
        />
      ))}
      {stop.isRemovable && (
        <Button
          variant='danger'
          label={t('routes.removeStop')}
          onPress={closing(() => plan.remove(stop.id))}
        />
      )}
    </Sheet>
  );
};

export default StopMenu;
