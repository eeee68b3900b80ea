import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

/** Returns the list's scroll handler. A phone needs none: it keeps a covered screen as it was. */
export const useKeptPlace: <Item>(
  list: RefObject<FlashListRef<Item> | null>,
) => (() => void) | undefined = () => undefined;
