import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../../src/domain/log/calendar';
import { getSessionMinutes, MINUTES_PER_HOUR } from '../../src/domain/log/duration';
import type { Grind, LogType, Session } from '../../src/domain/log/types';
import type { Database } from '../../src/services/database/database';
import {
  insertBladeSets,
  listBladeSets,
  updateBladeSet,
} from '../../src/services/database/repositories/bladeSetRepository';
import { insertGrinds } from '../../src/services/database/repositories/grindRepository';
import { writeSession } from '../../src/services/database/repositories/sessionRepository';
import { listTypes } from '../../src/services/database/repositories/typeRepository';
import type { Services } from '../../src/services/services';

const DAY_COUNT = 210;
/** A fortnight without skating, in days before today, which leaves an empty week in the chart. */
const HOLIDAY = { firstDaysAgo: 33, lastDaysAgo: 21 };

interface SessionTemplate extends Pick<Session, 'startTime' | 'endTime' | 'rink' | 'cost'> {
  typeName: string;
  usesDanceSkates?: boolean;
  /** Minutes off the ice and notes are each taken in rotation, one a week. */
  restMinutes: number[];
  notes: string[];
  activities: { typeName: string; share: number; notes: string[] }[];
}

/** Keyed by the day of the week, where Sunday is 0. */
const TEMPLATES: Partial<Record<number, SessionTemplate>> = {
  0: {
    typeName: 'Public',
    startTime: '14:00',
    endTime: '15:30',
    rink: 'Town rink',
    cost: '8.50',
    restMinutes: [40, 25, 45, 30, 15],
    notes: ['Very busy, so edges in the corner only', '', 'Soft ice after the hockey match'],
    activities: [{ typeName: 'Field moves', share: 0.6, notes: ['Back outside edges and brackets', ''] }],
  },
  2: {
    typeName: 'Lesson',
    startTime: '06:30',
    endTime: '07:30',
    rink: 'Riverside rink',
    cost: '12.00',
    restMinutes: [5, 10, 0, 15],
    notes: ['Keep the free side back on the take-off', 'New step sequence set to the music', ''],
    activities: [
      {
        typeName: 'Jumps',
        share: 0.5,
        notes: ['Axel landed four times out of five', 'Double Salchow, slow entry', ''],
      },
      { typeName: 'Run-through', share: 0.3, notes: ['', 'Late into the last spin'] },
    ],
  },
  4: {
    typeName: 'Club',
    startTime: '19:30',
    endTime: '21:00',
    rink: 'Riverside rink',
    cost: '9.00',
    usesDanceSkates: true,
    restMinutes: [10, 20, 15],
    notes: ['', 'Test day is next month'],
    activities: [
      {
        typeName: 'Dance',
        share: 0.9,
        notes: ['Foxtrot: deeper edge after the mohawk', 'Chassés on the beat at last'],
      },
    ],
  },
  6: {
    typeName: 'Patch',
    startTime: '07:00',
    endTime: '08:00',
    rink: 'Riverside rink',
    cost: '7.50',
    restMinutes: [15, 5, 20, 10],
    notes: ['Quiet patch, room for the whole program', '', 'Edges felt skiddy on the Axel entry'],
    activities: [
      { typeName: 'Spins', share: 0.4, notes: ['Camel spin, six turns', ''] },
      { typeName: 'Jumps', share: 0.4, notes: ['', 'Loop and flip combinations'] },
    ],
  },
};

const GRIND_NOTES = ['7/16″ hollow, small nick removed', '1/2″ hollow, felt skiddy', '7/16″ hollow', ''];

function getRotatingItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

function getTypeId(types: LogType[], name: string): string {
  const type = types.find((candidate) => candidate.name === name);
  if (type === undefined) throw new Error(`the initial data has no type named ${name}`);
  return type.id;
}

/** Returns the sessions of the `DAY_COUNT` days before today, newest first. */
function createSessions(database: Database, services: Services, freeSetId: string, danceSetId: string): Session[] {
  const today = toCalendarDate(services.clock.getNow());
  const sessionTypes = listTypes(database, 'session');
  const activityTypes = listTypes(database, 'activity');
  const sessions: Session[] = [];

  for (let daysAgo = 1; daysAgo <= DAY_COUNT; daysAgo += 1) {
    const date = addCalendarDays(today, -daysAgo);
    const template = TEMPLATES[parseCalendarDate(date).getDay()];
    if (template === undefined || (daysAgo <= HOLIDAY.firstDaysAgo && daysAgo >= HOLIDAY.lastDaysAgo)) continue;

    const weekIndex = Math.floor(daysAgo / 7);
    const { startTime, endTime, rink, cost } = template;
    const iceMinutes = getSessionMinutes(template) - getRotatingItem(template.restMinutes, weekIndex);
    sessions.push({
      id: services.createId(),
      date,
      startTime,
      endTime,
      rink,
      cost,
      iceMinutes,
      sessionTypeId: getTypeId(sessionTypes, template.typeName),
      note: getRotatingItem(template.notes, weekIndex),
      bladeSetId: template.usesDanceSkates ? danceSetId : freeSetId,
      recordIndex: 2 * (DAY_COUNT - daysAgo) + 1,
      activities: template.activities.map(({ typeName, share, notes }) => ({
        id: services.createId(),
        activityTypeId: getTypeId(activityTypes, typeName),
        minutes: Math.round((iceMinutes * share) / 5) * 5,
        note: getRotatingItem(notes, weekIndex),
      })),
    });
  }
  return sessions;
}

/** Returns grinds that leave at most `currentHours` on a set, and at most `intervalHours` between earlier ones. */
function createGrinds(
  sessions: Session[],
  { bladeSetId, currentHours, intervalHours }: { bladeSetId: string; currentHours: number; intervalHours: number },
  createId: () => string,
): Grind[] {
  const grinds: Grind[] = [];
  let remainingMinutes = currentHours * MINUTES_PER_HOUR;
  for (const session of sessions.filter((candidate) => candidate.bladeSetId === bladeSetId)) {
    if (getSessionMinutes(session) > remainingMinutes) {
      const note = getRotatingItem(GRIND_NOTES, grinds.length);
      const recordIndex = session.recordIndex + 1;
      grinds.push({ id: createId(), bladeSetId, date: session.date, sameDayOrder: 'after', recordIndex, note });
      remainingMinutes = intervalHours * MINUTES_PER_HOUR;
    }
    remainingMinutes -= getSessionMinutes(session);
  }
  return grinds;
}

/** Seven months of skating on two blade sets. The free skates are a session or two short of their warning at 12 hours. */
export function insertSampleLog(database: Database, services: Services): void {
  const [freeSet] = listBladeSets(database);
  const danceSet = { ...freeSet, id: services.createId(), name: 'Dance skates', intervalHours: '20', sortIndex: 1 };
  const sessions = createSessions(database, services, freeSet.id, danceSet.id);

  database.transaction((transaction) => {
    updateBladeSet(transaction, freeSet.id, { name: 'Free skates' });
    insertBladeSets(transaction, [danceSet]);
    for (const session of [...sessions].reverse()) {
      writeSession(transaction, session, parseCalendarDate(session.date).toISOString());
    }
    insertGrinds(transaction, [
      ...createGrinds(sessions, { bladeSetId: freeSet.id, currentHours: 11.5, intervalHours: 16 }, services.createId),
      ...createGrinds(sessions, { bladeSetId: danceSet.id, currentHours: 3, intervalHours: 20 }, services.createId),
    ]);
  });
}
