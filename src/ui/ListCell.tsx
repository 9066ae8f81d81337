import { createContext, type ReactNode, type Ref, type RefObject, use } from 'react';
import { View, type ViewProps } from 'react-native';

export const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * The container of one FlashList row. It drops a layout event that arrives after the list has shrunk
 * past `index`, on which FlashList 2.0 throws outside any error boundary.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactNode {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}
