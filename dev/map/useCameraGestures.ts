import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Camera, PlanePoint } from './projection';

const MIN_METERS_PER_POINT = 0.2;
const MAX_METERS_PER_POINT = 400;
const DRAG_THRESHOLD_POINTS = 6;
const WHEEL_ZOOM_RATE = 0.003;

/** The midpoint of the touches, and the distance between them; 0 with one touch. */
interface TouchState extends PlanePoint {
  spread: number;
}

function getTouchState({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

function zoomCamera(camera: Camera, factor: number): Camera {
  const metersPerPoint = Math.max(MIN_METERS_PER_POINT, camera.metersPerPoint * factor);
  return { ...camera, metersPerPoint: Math.min(MAX_METERS_PER_POINT, metersPerPoint) };
}

/** Returns view props that pan on drag, and zoom on pinch or with the mouse wheel. */
export function useCameraGestures(
  moveCamera: (update: (camera: Camera) => Camera) => void,
): ViewProps & { onWheel: (event: { deltaY: number }) => void } {
  const previousRef = useRef<TouchState>({ x: 0, y: 0, spread: 0 });
  const storeTouches = (event: GestureResponderEvent): void => {
    previousRef.current = getTouchState(event);
  };

  return {
    onStartShouldSetResponderCapture: (event) => {
      storeTouches(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: (event) => {
      const { x, y } = getTouchState(event);
      const previous = previousRef.current;
      return Math.hypot(x - previous.x, y - previous.y) > DRAG_THRESHOLD_POINTS;
    },
    onResponderStart: storeTouches,
    onResponderEnd: storeTouches,
    onResponderMove: (event) => {
      const previous = previousRef.current;
      const current = getTouchState(event);
      previousRef.current = current;
      const isPinch = previous.spread > 0 && current.spread > 0;
      moveCamera((camera) => ({
        ...zoomCamera(camera, isPinch ? previous.spread / current.spread : 1),
        x: camera.x - (current.x - previous.x) * camera.metersPerPoint,
        y: camera.y - (current.y - previous.y) * camera.metersPerPoint,
      }));
    },
    onWheel: ({ deltaY }) =>
      moveCamera((camera) => zoomCamera(camera, Math.exp(deltaY * WHEEL_ZOOM_RATE))),
  };
}
