import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import Button from './Button';
import Empty from './Empty';
import Rows from './Rows';
import Text from './Text';

const { colors, space } = theme;

const idOf = (record) => record.id;

const inSections = (records, keyOf) => {
  const groups = new Map();
  for (const record of records) {
    const key = keyOf(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return [...groups].flatMap(([sectionKey, members]) => [{ sectionKey, members }, ...members]);
};

const isSection = (item) => item.sectionKey !== undefined;

const typeOf = (item) => (isSection(item) ? 'section' : 'row');

const SectionHeader = ({ sections: { titleOf, totalOf, detailOf }, sectionKey, members }) => {
  // A refused record is listed, but is in no total.
  const counted = members.filter(({ sync }) => sync?.state !== 'refused');
  const detail = detailOf?.(counted, sectionKey);
  return (
    <View style={styles.section}>
      <View style={styles.sectionLine}>
        <Text variant='strong' role='heading' aria-level={2} style={styles.shrink}>
          {titleOf(sectionKey)}
        </Text>
        {totalOf && (
          <Text variant='strong' style={styles.shrink}>
            {totalOf(counted, sectionKey)}
          </Text>
        )}
      </View>
      {detail ? <Text variant='small'>{detail}</Text> : null}
    </View>
  );
};

/**
 * A long list in the order given, to fill a screen or sheet. RecordList describes its props; a
 * new `query` scrolls it to the top.
 */
const List = ({
  records,
  renderRow,
  keyOf = idOf,
  sections,
  header,
  loading,
  emptyHint,
  emptyIcon,
  add,
  startsAtEnd,
  rowHeight,
  query = '',
  ref,
}) => {
  const [addHeight, setAddHeight] = useState(theme.sizes.button);
  const rows = useRef();
  useImperativeHandle(ref, () => rows.current);
  // The best match is the first.
  useEffect(() => {
    if (query !== '') rows.current.toTop();
  }, [query]);
  const sectionOf = sections?.keyOf;
  const items = useMemo(
    () => (sectionOf ? inSections(records, sectionOf) : records),
    [records, sectionOf],
  );
  const keyOfItem = useCallback(
    (item) => (isSection(item) ? `section ${item.sectionKey}` : keyOf(item)),
    [keyOf],
  );
  return (
    <View style={styles.fill}>
      <Rows
        items={items}
        renderItem={(item) =>
          isSection(item) ? <SectionHeader sections={sections} {...item} /> : renderRow(item)
        }
        keyOf={keyOfItem}
        typeOf={typeOf}
        header={header ? <View style={styles.header}>{header}</View> : null}
        empty={<Empty loading={loading} hint={emptyHint} icon={emptyIcon} />}
        footer={add ? <View style={{ height: addHeight + space.xxl }} /> : null}
        startsAtEnd={startsAtEnd}
        rowHeight={rowHeight}
        ref={rows}
      />
      {add && (
        <View
          style={styles.add}
          onLayout={(event) => setAddHeight(event.nativeEvent.layout.height)}
        >
          <Button icon='plus' style={theme.shadow} {...add} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.lg, padding: space.xl },
  section: { paddingHorizontal: space.xl, paddingVertical: space.sm, backgroundColor: colors.card },
  sectionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
  add: { position: 'absolute', right: space.lg, bottom: space.lg, maxWidth: '90%' },
});

export default List;
