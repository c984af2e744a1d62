import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  activityBackgroundTint,
  background,
  clipShape,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { LIVE_ACTIVITY_NAME, type LiveActivityProps } from '@tukki/transit';
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';
import type { ReactElement } from 'react';

/**
 * The widget extension evaluates this function's source text in its own runtime, where only the
 * exports of `@expo/ui/swift-ui` exist. It can use no other import and nothing of module scope.
 */
export function ShuttleActivity(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // The dark theme's tokens: the Dynamic Island is always black.
  const colours = {
    hero: '#04403A',
    onHero: '#FFFFFF',
    onHeroSecondary: '#B9D6CF',
    accent: '#F4AF00',
    live: '#5BE08F',
  };

  const isStale = environment.isStale === true;
  const value = isStale ? props.staleValue : props.countdownValue;
  const unit = isStale ? '' : props.countdownUnit;
  const sourceLabel = isStale ? props.staleLabel : props.sourceLabel;
  const progress = isStale ? null : (props.progress ?? null);
  const isLive = props.isLive && !isStale;
  const statusColour = isLive ? colours.live : colours.onHeroSecondary;

  function renderText(
    text: string,
    size: number,
    weight: 'medium' | 'bold' | 'heavy',
    colour: string,
  ): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          monospacedDigit(),
          foregroundStyle(colour),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderBadge(size: number): ReactElement {
    return (
      <HStack
        modifiers={[
          padding({ horizontal: size / 8 }),
          frame({ minWidth: size, minHeight: size }),
          background(props.lineColour),
          clipShape('roundedRectangle', size * 0.3),
        ]}
      >
        {renderText(props.lineShortName, size * 0.45, 'heavy', props.lineTextColour)}
      </HStack>
    );
  }

  const route = (
    <VStack alignment="leading" spacing={2}>
      {renderText(props.headsignLabel, 16, 'bold', colours.onHero)}
      {renderText(props.stopName, 14, 'medium', colours.onHeroSecondary)}
    </VStack>
  );

  const countdown = (
    <VStack alignment="trailing" spacing={0} modifiers={[fixedSize()]}>
      <HStack alignment="firstTextBaseline" spacing={3}>
        {renderText(value, 28, 'heavy', colours.onHero)}
        {unit === '' ? null : renderText(unit, 15, 'medium', colours.onHero)}
      </HStack>
      {renderText(sourceLabel, 12, 'bold', statusColour)}
    </VStack>
  );

  const progressBar =
    progress === null ? null : (
      <HStack spacing={10} modifiers={[accessibilityHidden()]}>
        <Image systemName="bus.fill" size={15} color={colours.accent} />
        <ProgressView
          value={progress}
          modifiers={[progressViewStyle('linear'), tint(colours.accent)]}
        />
      </HStack>
    );

  const compactColour = isLive ? colours.live : colours.onHero;

  return {
    banner: (
      <VStack
        spacing={12}
        modifiers={[
          padding({ all: 16 }),
          activityBackgroundTint(colours.hero),
          accessibilityElement('combine'),
        ]}
      >
        <HStack spacing={12}>
          {renderBadge(40)}
          {route}
          <Spacer />
          {countdown}
        </HStack>
        {progressBar}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={8} modifiers={[padding({ all: 8 }), activityBackgroundTint(colours.hero)]}>
        {renderBadge(28)}
        <Spacer />
        {countdown}
      </HStack>
    ),
    compactLeading: renderBadge(24),
    compactTrailing: renderText(
      unit === '' ? value : value + ' ' + unit,
      14,
      'bold',
      compactColour,
    ),
    minimal: renderText(unit === '' ? value : value + '′', 14, 'bold', compactColour),
    expandedLeading: <HStack modifiers={[padding({ leading: 6 })]}>{renderBadge(44)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 6 })]}>{countdown}</HStack>,
    expandedCenter: route,
    expandedBottom: <HStack modifiers={[padding({ horizontal: 6, top: 6 })]}>{progressBar}</HStack>,
  };
}

export const shuttleActivityFactory = createLiveActivity(LIVE_ACTIVITY_NAME, ShuttleActivity);
