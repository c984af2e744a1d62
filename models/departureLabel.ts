import type { Departure } from '@tukki/transit';

/** A departure as the rider reads it. It changes only when the displayed text does. */
export interface DepartureLabel {
  /** "Now", a number of minutes, or a clock time. */
  value: string;
  /** Null unless `value` is a number of minutes. */
  unit: string | null;
  /** Null unless `value` is a clock time on another day. */
  day: string | null;
  clockTime: string;
  /** "Planned 10:06"; null when the plan is less than a minute away from the shown time. */
  plannedText: string | null;
  source: Departure['source'];
  isLate: boolean;
  isLast: boolean;
  /** "in 6 minutes, live". */
  spokenTime: string;
  /** "Line L2 to Dakar Arena, in 6 minutes, live". */
  spokenText: string;
}
