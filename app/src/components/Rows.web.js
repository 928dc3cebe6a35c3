import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useDeferredValue,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

// Guesses for the first frame. They decide only how many rows are drawn before any is measured.
const ROW_HEIGHT = 84;
const HEADER_HEIGHT = 160;
const BARS_HEIGHT = 140;

const ROWS_AHEAD = 4;
const NEAR_END = 120;

const Item = memo(({ item, renderItem }) => renderItem(item));

/** Rows.js for a browser, where FlashList lays the page out three times before it shows a row. */
const Rows = ({
  items,
  renderItem,
  keyOf,
  header,
  footer,
  empty,
  startsAtEnd,
  rowHeight = ROW_HEIGHT,
  ref,
}) => {
  const scroller = useRef();
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const scrollMargin = header ? headerHeight : 0;
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index) => keyOf(items[index]), [items, keyOf]),
    getScrollElement: () => scroller.current,
    estimateSize: () => rowHeight,
    initialRect: { width: 0, height: Dimensions.get('window').height - BARS_HEIGHT },
    overscan: useDeferredValue(ROWS_AHEAD, 0),
    scrollMargin,
    ...(startsAtEnd && {
      anchorTo: 'end',
      followOnAppend: true,
      scrollEndThreshold: NEAR_END,
      initialOffset: items.length * rowHeight,
    }),
  });
  const hasItems = items.length > 0;
  useLayoutEffect(() => {
    if (startsAtEnd && hasItems) virtualizer.scrollToEnd();
  }, [startsAtEnd, hasItems, virtualizer]);
  useImperativeHandle(ref, () => ({
    toTop: () => virtualizer.scrollOffset > 0 && virtualizer.scrollToOffset(0),
    placeOf: (index) => {
      const { start, size } = virtualizer.measurementsCache[index];
      return { top: start - scroller.current.scrollTop, height: size };
    },
  }));

  const drawn = virtualizer.getVirtualItems();
  // When the last row shrinks, the browser and the virtualizer each scroll up by that much.
  const lastHeight = startsAtEnd && virtualizer.measurementsCache[items.length - 1]?.size;
  useLayoutEffect(() => {
    if (lastHeight && virtualizer.isAtEnd()) virtualizer.scrollToEnd();
  }, [lastHeight, virtualizer]);
  const end = scrollMargin + virtualizer.getTotalSize();
  const aroundDrawn = {
    marginTop: startsAtEnd ? 'auto' : 0,
    paddingTop: (drawn[0]?.start ?? end) - scrollMargin,
    paddingBottom: end - (drawn.at(-1)?.end ?? end),
  };
  return (
    // A ScrollView would replace the element's `scrollTo`, which the virtualizer calls.
    <View ref={scroller} tabIndex={0} style={styles.scroller}>
      {header && (
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      )}
      <div style={aroundDrawn}>
        {drawn.map(({ key, index }) => (
          <div key={key} data-index={index} ref={virtualizer.measureElement}>
            <Item item={items[index]} renderItem={renderItem} />
          </div>
        ))}
      </div>
      {items.length === 0 && empty}
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  // The virtualizer keeps the reader's place itself.
  scroller: { flex: 1, overflowX: 'hidden', overflowY: 'auto', overflowAnchor: 'none' },
});

export default Rows;
