import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';

import type { Point } from '@/types/geometry';

/** A pan that reports each movement, in points, on the JavaScript thread. */
export function useDragGesture(onTouch: () => void, onMove: (change: Point) => void): PanGesture {
  return usePanGesture({
    runOnJS: true,
    // A zero distance claims the touch before a surrounding scroll view can.
    minDistance: 0,
    onBegin: () => onTouch(),
    onUpdate: ({ changeX, changeY }) => onMove({ x: changeX, y: changeY }),
  });
}
