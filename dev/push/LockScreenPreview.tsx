import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { TrackingCard } from '@/components/tracking/TrackingCard';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { LIGHT_COLOURS, RADII } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { joinSpoken } from '@/locales/text';

import type { FakeActivity, FakeLiveActivity } from '../standIns/liveActivity';

interface ActivityPreviewProps {
  activity: FakeActivity;
  nowMs: number;
  onPress: () => void;
}

function ActivityPreview({ activity, nowMs, onPress }: ActivityPreviewProps): ReactElement {
  const { props, staleAtMs } = activity;
  const staleProps = {
    countdownValue: props.staleValue,
    countdownUnit: '',
    sourceLabel: props.staleLabel,
    isLive: false,
    progress: null,
  };
  const { countdownValue, countdownUnit, sourceLabel, isLive, progress } =
    nowMs >= staleAtMs ? staleProps : props;
  return (
    <TrackingCard
      line={{ shortName: props.lineShortName, colour: props.lineColour }}
      headsignLabel={props.headsignLabel}
      stopName={props.stopName}
      value={countdownValue}
      unit={countdownUnit}
      progress={progress}
      sourceTag={
        <AppText variant="tag" colour={isLive ? 'onHeroLive' : 'onHeroSecondary'}>
          {sourceLabel}
        </AppText>
      }
      spokenLabel={joinSpoken(props.lineShortName, countdownValue, countdownUnit, sourceLabel)}
      onPress={onPress}
    />
  );
}

/** While there is a live activity, a handle on the left edge that shows its current content. */
export function LockScreenPreview({
  liveActivity,
}: {
  liveActivity: FakeLiveActivity;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const nowMs = useNow();
  const activities = useStore(liveActivity.store).activities.filter(
    ({ dismissAtMs }) => dismissAtMs === null || dismissAtMs > nowMs,
  );
  if (activities.length === 0 && !isOpen) return null;

  return (
    <>
      <Touchable label="Lock screen" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="lock-closed" size={13} colour="onAccent" />
      </Touchable>
      <Sheet isVisible={isOpen} title="Lock screen" onClose={() => setIsOpen(false)}>
        {activities.map((activity) => (
          <ActivityPreview
            key={activity.activityId}
            activity={activity}
            nowMs={nowMs}
            onPress={() => {
              setIsOpen(false);
              liveActivity.tap(activity.props.trackingId);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '60%',
    left: 0,
    width: 18,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADII.tile,
    borderBottomRightRadius: RADII.tile,
    backgroundColor: LIGHT_COLOURS.accent,
  },
});
