import Decimal from 'decimal.js';

import { getSessionMinutes, MINUTES_PER_HOUR } from '../log/duration';
import { BLADE_STATES, type BladeSet, type BladeState, type Grind, type Session } from '../log/types';
import { isSessionAfterGrind, sortGrindsLatestFirst } from './grindOrder';

type SessionTimes = Pick<Session, 'date' | 'startTime' | 'endTime' | 'recordIndex'>;

export interface GrindHistoryEntry {
  grind: Grind;
  /** Session minutes between the previous grind and this one. */
  minutesBefore: number;
}

export interface BladeWear {
  bladeSet: BladeSet;
  /** Session minutes since the latest grind. */
  minutes: number;
  /** `minutes` as a percentage of the interval. It can exceed 100. */
  percent: number;
  /** Whole minutes until the state is `due`; negative once overdue. */
  remainingMinutes: number;
  /** Always `none` for a retired set. */
  state: BladeState;
  grindCount: number;
  /** Latest first. A query can omit the older entries. */
  history: GrindHistoryEntry[];
}

interface Thresholds {
  warningMinutes: number;
  dueMinutes: number;
}

/** Binary search for the number of `sortedGrinds` (latest first) that follow `session`. */
function countLaterGrinds(sortedGrinds: Grind[], session: SessionTimes): number {
  let lowIndex = 0;
  let highIndex = sortedGrinds.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isSessionAfterGrind(session, sortedGrinds[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns the first whole minute at or above each threshold, in decimal arithmetic. */
export function getThresholdMinutes({
  intervalHours,
  warnAtPercent,
}: Pick<BladeSet, 'intervalHours' | 'warnAtPercent'>): Thresholds {
  const intervalMinutes = new Decimal(intervalHours).times(MINUTES_PER_HOUR);
  return {
    warningMinutes: intervalMinutes.times(warnAtPercent).dividedBy(100).ceil().toNumber(),
    dueMinutes: intervalMinutes.ceil().toNumber(),
  };
}

function getState(minutes: number, { warningMinutes, dueMinutes }: Thresholds): BladeState {
  if (minutes >= dueMinutes) return 'due';
  return minutes >= warningMinutes ? 'warned' : 'none';
}

/** Derives hours and state from the `grinds` and `sessions` of `bladeSet`. Sessions after `today` do not count. */
export function deriveBladeWear(
  bladeSet: BladeSet,
  grinds: Grind[],
  sessions: SessionTimes[],
  today: string,
): BladeWear {
  const sortedGrinds = sortGrindsLatestFirst(grinds);
  const minutesByLaterGrindCount = new Array<number>(sortedGrinds.length + 1).fill(0);
  for (const session of sessions) {
    if (session.date > today) continue;
    minutesByLaterGrindCount[countLaterGrinds(sortedGrinds, session)] += getSessionMinutes(session);
  }

  const [minutes, ...minutesBeforeGrinds] = minutesByLaterGrindCount;
  const thresholds = getThresholdMinutes(bladeSet);
  return {
    bladeSet,
    minutes,
    percent: (minutes * 100) / thresholds.dueMinutes,
    remainingMinutes: thresholds.dueMinutes - minutes,
    state: bladeSet.isRetired ? 'none' : getState(minutes, thresholds),
    grindCount: grinds.length,
    history: sortedGrinds.map((grind, index) => ({ grind, minutesBefore: minutesBeforeGrinds[index] })),
  };
}

/** Returns a positive number when `first` means more wear than `second`, and a negative one when it means less. */
export function compareBladeStates(first: BladeState, second: BladeState): number {
  return BLADE_STATES.indexOf(first) - BLADE_STATES.indexOf(second);
}

/** Returns the sets that are `warned` or `due`, most urgent first. */
export function listWornSets(wearList: BladeWear[]): BladeWear[] {
  return wearList
    .filter(({ state }) => state !== 'none')
    .sort((first, second) => compareBladeStates(second.state, first.state) || second.percent - first.percent);
}
