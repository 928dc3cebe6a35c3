import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { DragHandle, Shifted, useShift } from '../../components/dragging';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import Row from '../../components/Row';
import usePress from '../../components/usePress';
import { useT } from '../../i18n';
import theme from '../../themes';

const middleOf = ({ top, height }) => top + height / 2;

const titleOf = (stop, index) => `${index + 1}. ${stop.grower.name}`;

/** The stops in order. A copy of a dragged row follows the finger, and the row moves to where it is dropped. */
const StopList = ({ stops, weighedIds, onOpen, onMenu, onMove, ...list }) => {
  const t = useT();
  const listRef = useRef();
  const [lifted, setLifted] = useState(null);
  const shift = useShift();
  const [move] = usePress(onMove);

  const lift = (index) => setLifted({ index, top: listRef.current.placeOf(index).top });
  const drop = (index, distance) => {
    setLifted(null);
    const { placeOf } = listRef.current;
    const droppedAt = middleOf(placeOf(index)) + distance;
    const place = stops.filter(
      (_, other) => other !== index && middleOf(placeOf(other)) < droppedAt,
    ).length;
    if (place !== index) move(stops[index].id, place);
  };

  const renderRow = (stop) => {
    const index = stops.indexOf(stop);
    return (
      <View style={lifted?.index === index && styles.vacated}>
        <Row
          title={titleOf(stop, index)}
          subtitle={stop.kg ? t('routes.expected', { kg: t.kg(stop.kg) }) : undefined}
          badge={weighedIds.has(stop.id) && <Badge tone='good' label={t('routes.weighed')} />}
          onPress={() => onOpen(stop)}
          trailing={
            <View style={styles.controls}>
              <IconButton
                icon='dots-vertical'
                label={t('routes.changeStop', { name: stop.grower.name })}
                onPress={() => onMenu(stop)}
              />
              <DragHandle
                testID={`drag-${index + 1}`}
                shift={shift}
                onLift={() => lift(index)}
                onDrop={(distance) => drop(index, distance)}
              />
            </View>
          }
        />
      </View>
    );
  };

  return (
    <View style={styles.fill}>
      <List {...list} ref={listRef} records={stops} renderRow={renderRow} />
      {lifted && stops[lifted.index] && (
        <Shifted aria-hidden shift={shift} style={[styles.lifted, { top: lifted.top }]}>
          <Row title={titleOf(stops[lifted.index], lifted.index)} />
        </Shifted>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  vacated: { opacity: 0.3 },
  lifted: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: theme.colors.card,
    ...theme.shadow,
  },
});

export default StopList;
