import type { Coordinates } from '@tukki/transit';
import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_DURATION_MS = 1200;

/** Returns a value (`x` longitude, `y` latitude) that moves to each new position. */
export function useGlidingPosition({ lat, lon }: Coordinates): Animated.ValueXY {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.ValueXY({ x: lon, y: lat }));
  const targetRef = useRef({ x: lon, y: lat });

  useEffect(() => {
    if (targetRef.current.x === lon && targetRef.current.y === lat) return;
    targetRef.current = { x: lon, y: lat };
    Animated.timing(value, {
      toValue: targetRef.current,
      duration: isMotionReduced ? 0 : GLIDE_DURATION_MS,
      // The native driver cannot animate a marker's coordinate.
      useNativeDriver: false,
    }).start();
  }, [isMotionReduced, lat, lon, value]);

  return value;
}
