import { getCallStopId, type Journey, type StopCall } from '@tukki/transit';

import type { AssistantLink } from '../schemas';

export interface Answer {
  text: string;
  links: AssistantLink[];
  /** True when every departure of the answer has left. */
  isInPast?: boolean;
}

const MAX_ROW_COUNT = 8;

export function createLineLink({ line, direction }: StopCall): AssistantLink {
  return { type: 'line', lineId: line.id, directionId: direction.id };
}

export function createStopLink(call: StopCall): AssistantLink {
  return { type: 'stop', stopId: getCallStopId(call) };
}

/** Links to the stop when several lines share it, and otherwise to each line. */
export function createListLinks(calls: readonly StopCall[]): AssistantLink[] {
  const lineCalls = calls.filter((call) => calls.find(({ line }) => line === call.line) === call);
  const [firstCall, secondCall] = lineCalls;
  const hasOneStop = new Set(calls.map(getCallStopId)).size === 1;
  return firstCall && secondCall && hasOneStop
    ? [createStopLink(firstCall)]
    : lineCalls.map(createLineLink);
}

export function getBoardingCall({ legs }: Journey): StopCall {
  return legs[0].departure;
}

/** Returns a heading and one bulleted line per row; `overflowText` stands for rows that do not fit. */
export function formatList(heading: string, rows: readonly string[], overflowText: string): string {
  const bullets = rows.slice(0, MAX_ROW_COUNT).map((row) => `• ${row}`);
  return [heading, ...bullets, ...(rows.length > MAX_ROW_COUNT ? [overflowText] : [])].join('\n');
}
