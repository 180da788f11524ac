import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  frame,
  labelsHidden,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { LockScreenContent } from '@/types/services/timer';

interface LiveActivityProps extends LockScreenContent {
  tintColor: string;
  totalEndMs: number | null;
  totalLabel: string;
}

/**
 * Runs in the widget extension, so it can use only its arguments and @expo/ui. When iOS has
 * dropped an update, it shows what stays true without one: the total time and the segments.
 */
export function renderLiveActivity(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const maxCountUpMs = 24 * 60 * 60 * 1000;
  const maxNumberedSegmentCount = 15;
  const totalClock =
    props.clock && props.totalEndMs
      ? { startMs: props.clock.startMs, endMs: props.totalEndMs }
      : null;
  const clock = environment.isStale ? totalClock : props.clock;
  const staleDetail = totalClock ? props.totalLabel : '';

  const renderClock = (size: number): ReactElement =>
    clock ? (
      <Text
        timerInterval={{
          lower: new Date(clock.startMs),
          upper: new Date(clock.endMs ?? clock.startMs + maxCountUpMs),
        }}
        countsDown={Boolean(clock.endMs)}
        modifiers={[
          font({ size, weight: 'heavy' }),
          monospacedDigit(),
          multilineTextAlignment('trailing'),
          frame({ maxWidth: size * 4.2, alignment: 'trailing' }),
        ]}
      />
    ) : (
      <Image systemName="timer" size={size} />
    );
  const icon = <Image systemName="figure.boxing" color={props.tintColor} />;
  const heading = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 18, weight: 'heavy' })]}>
        {environment.isStale ? props.name : props.title}
      </Text>
      <Text modifiers={[font({ size: 13 })]}>
        {environment.isStale ? staleDetail : props.detail}
      </Text>
    </VStack>
  );
  const segments = (
    <HStack spacing={3}>
      {props.segments.map((segment, index) => (
        <VStack key={index} spacing={2}>
          <ProgressView
            timerInterval={{ lower: new Date(segment.startMs), upper: new Date(segment.endMs) }}
            countsDown={false}
            modifiers={[tint(props.tintColor), labelsHidden()]}
          />
          <Text modifiers={[font({ size: 11, weight: 'bold' })]}>
            {props.segments.length <= maxNumberedSegmentCount ? String(index + 1) : ''}
          </Text>
        </VStack>
      ))}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 })]}>
        <HStack>
          {heading}
          <Spacer />
          {renderClock(38)}
        </HStack>
        {segments}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderClock(14),
    minimal: icon,
    expandedLeading: heading,
    expandedTrailing: renderClock(28),
    expandedBottom: segments,
  };
}
