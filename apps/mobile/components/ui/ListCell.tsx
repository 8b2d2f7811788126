import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * The cell of every FlashList. A layout event can arrive after its cell has been recycled, and FlashList throws
 * if the handler of the earlier render holds an index past the end of a list that has since shrunk.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
