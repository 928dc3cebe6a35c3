import { boundaryProblemOf, hectaresOf, MAX_POINTS } from '@tea-grower/domain/boundary';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import confirm from '../../components/confirm';
import FieldMessage from '../../components/form/FieldMessage';
import useField from '../../components/form/useField';
import Heading from '../../components/Heading';
import areaTexts from '../../components/lands/areaTexts';
import Line from '../../components/Line';
import MapView from '../../components/map/MapView';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import theme from '../../themes';
import PositionNotice from './PositionNotice';
import useStartingPlace from './useStartingPlace';
import useWalk from './useWalk';

// More than these would hide the line that they are on.
const MOST_DOTS = 30;

/** A land's boundary, walked or tapped, with its area as it grows. */
const BoundaryField = () => {
  const t = useT();
  const { value: points, onChange, error } = useField('boundary');
  const walk = useWalk(points, onChange);
  const { isWalking } = walk;
  const around = useStartingPlace();
  const problem = useMemo(() => boundaryProblemOf(points), [points]);
  const area = problem ? null : areaTexts(t, hectaresOf(points));
  const isFull = points.length >= MAX_POINTS;
  const dots = points.map((point, index) => ({ ...point, id: index }));
  const crossing = problem === 'boundary_crosses' && t.problem({ code: problem });

  const clear = async () => {
    const label = t('lands.boundary.clear');
    if (await confirm({ title: t('lands.boundary.clearAll'), confirmLabel: label })) onChange([]);
  };

  return (
    <View style={styles.field}>
      <Heading>{t('lands.boundary.title')}</Heading>
      <Text color='muted'>{t('lands.boundary.hint')}</Text>
      <MapView
        polygon={points}
        markers={dots.length > MOST_DOTS ? dots.slice(-1) : dots}
        around={around}
        showsUser
        onPress={isFull ? undefined : (point) => onChange([...points, point])}
        style={styles.map}
      />
      <View>
        <Line label={t('lands.boundary.points', { value: points.length })} value={area?.hectares} />
        {area && (
          <Text color='muted' align='right'>
            {area.acres}
          </Text>
        )}
      </View>
      <FieldMessage
        error={error || (!isWalking && crossing)}
        hint={isFull && t('lands.boundary.full', { value: MAX_POINTS })}
      />
      <ButtonRow>
        <Button
          variant='outlined'
          icon='undo'
          label={t('lands.boundary.undo')}
          disabled={points.length === 0}
          onPress={() => onChange(points.slice(0, -1))}
        />
        <Button
          variant='outlined'
          icon='eraser'
          label={t('lands.boundary.clear')}
          disabled={points.length === 0}
          onPress={clear}
        />
      </ButtonRow>
      <Button
        variant='outlined'
        icon={isWalking ? 'stop' : 'walk'}
        label={isWalking ? t('lands.boundary.stop') : t('lands.boundary.walk')}
        onPress={walk.toggle}
      />
      <PositionNotice {...walk} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: theme.space.sm },
  map: { minHeight: 340 },
});

export default BoundaryField;
