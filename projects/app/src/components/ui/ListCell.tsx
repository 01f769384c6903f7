import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A FlashList cell that passes a layout event only to its current handler. An event can arrive
 * after the list has shrunk, and the handler of an index that no longer exists throws.
 */
export default function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const handlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}
