import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** In less height, as over a small phone's keyboard, a footer follows the last field. */
const ROOM_TO_PIN = 300;

/** Measures the view that fields share with their footer. */
export function useRoomToPin() {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  return {
    height,
    isShort: height / fontScale < ROOM_TO_PIN,
    onLayout: (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
  };
}
