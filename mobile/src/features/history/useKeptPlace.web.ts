import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { useKeptPlace as onPhone } from './useKeptPlace';

/** The first row in view, and how far it has scrolled out. */
interface Place {
  index: number;
  past: number;
}

const topOf = <Item>(list: FlashListRef<Item>, index: number) =>
  list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);

async function returnTo<Item>(list: FlashListRef<Item>, { index, past }: Place) {
  // This measures the rows again, but stops short of the list's bottom padding.
  await list.scrollToIndex({ index, viewOffset: past });
  list.scrollToOffset({ offset: topOf(list, index) + past });
}

/** A browser gives a covered screen no size, which empties the list and sends it back to its top. */
export const useKeptPlace: typeof onPhone = (list) => {
  const place = useRef<Place>(null);
  const focused = useIsFocused();
  useFocusEffect(
    useCallback(() => {
      const kept = place.current;
      const frame = requestAnimationFrame(() => kept && list.current && void returnTo(list.current, kept));
      return () => cancelAnimationFrame(frame);
    }, [list]),
  );

  return () => {
    if (!focused || !list.current) return;
    const index = list.current.getFirstVisibleIndex();
    place.current = { index, past: list.current.getAbsoluteLastScrollOffset() - topOf(list.current, index) };
  };
};
