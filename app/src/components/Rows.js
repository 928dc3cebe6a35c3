import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import scrolling from './scrolling';

// FlashList would otherwise hold its place and leave a new first row out of sight.
const SHOW_NEW_ROWS = { disabled: true };
const STAY_AT_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
// Each batch of the first rows costs a layout, and the default is two rows to a batch.
const FIRST_ROWS = { initialDrawBatchSize: 10 };

/**
 * Scrolls any number of items, and draws those in sight. `startsAtEnd` opens it at the last item and
 * follows new ones. `ref.placeOf(index)` gives an item's `top` in the visible area, and its `height`;
 * `ref.toTop()` scrolls to the start.
 */
const Rows = ({ items, renderItem, keyOf, typeOf, header, footer, empty, startsAtEnd, ref }) => {
  const list = useRef();
  useImperativeHandle(ref, () => ({
    toTop: () => list.current.scrollToOffset({ offset: 0, animated: false }),
    placeOf: (index) => {
      const { getLayout, getFirstItemOffset, getAbsoluteLastScrollOffset } = list.current;
      const { y, height } = getLayout(index);
      return { top: y + getFirstItemOffset() - getAbsoluteLastScrollOffset(), height };
    },
  }));
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={startsAtEnd ? STAY_AT_END : SHOW_NEW_ROWS}
      overrideProps={FIRST_ROWS}
      {...scrolling}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  );
};

export default Rows;
