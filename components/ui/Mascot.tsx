import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

/** Jojo the pelican. The drawing has the same colours in both themes. */
export function Mascot({ size }: { size: number }): ReactElement {
  const clipPathId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <ClipPath id={clipPathId}>
            <Circle cx="100" cy="100" r="100" />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipPathId})`}>
          <Rect width="200" height="200" fill="#0E6B5A" />
          <Circle cx="150" cy="52" r="62" fill="#17806C" />
          <Path
            d="M22 204c-2-30 16-44 22-62 5-15-4-26-4-48 0-26 17-44 40-44s38 17 38 40c0 26-20 36-20 58 0 22 26 30 30 56z"
            fill="#FFFFFF"
          />
          <Path d="M22 204c-2-30 16-44 22-62 4 20 2 40 10 62z" fill="#E4F0ED" />
          <Path d="M96 104l84 8c-6 24-28 42-52 42-22 0-34-22-32-50z" fill="#F4AF00" />
          <Path
            d="M102 88c26 2 58 10 78 19 6 3 6 12 1 15-2-4-5-6-10-6l-72-6c-8-1-7-22 3-22z"
            fill="#FFCB45"
          />
          <Circle cx="82" cy="88" r="7.5" fill="#04403A" />
          <Circle cx="84.5" cy="85.5" r="2.4" fill="#FFFFFF" />
          <Circle cx="68" cy="106" r="8" fill="#FFD9CF" />
          <Path d="M41 74c0-22 16-34 37-34 20 0 33 11 37 27z" fill="#04403A" />
          <Path d="M92 64c16-4 32-3 44 4 2 2 1 5-2 5l-44-1z" fill="#04403A" />
          <Path
            d="M78 47l2.4 5.6 6 .5-4.6 4 1.4 5.9-5.2-3.2-5.2 3.2 1.4-5.9-4.6-4 6-.5z"
            fill="#F4AF00"
          />
          <Path d="M41 152c16 9 38 10 57 3l5 15c-22 9-48 8-69-3z" fill="#D9432F" />
        </G>
      </Svg>
    </View>
  );
}
