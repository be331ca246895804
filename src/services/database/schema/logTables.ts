import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BLADE_STATES, SAME_DAY_ORDERS } from '../../../domain/log/types';

const createTypeColumns = () => ({
  id: text('id').primaryKey(),
  name: text('name').notNull().unique(),
  lastUsedAt: text('last_used_at'),
  sortIndex: integer('sort_index').notNull(),
});

export const sessionTypes = sqliteTable('session_types', createTypeColumns());

export const activityTypes = sqliteTable('activity_types', createTypeColumns());

export const bladeSets = sqliteTable('blade_sets', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  intervalHours: text('interval_hours').notNull(),
  warnAtPercent: integer('warn_at_percent').notNull(),
  notifiedState: text('notified_state', { enum: BLADE_STATES }).notNull(),
  isRetired: integer('is_retired', { mode: 'boolean' }).notNull(),
  sortIndex: integer('sort_index').notNull(),
});

// SQLite folds case for ASCII only, so each `search_text` column holds its row's free text after `normalizeText`.

export const grinds = sqliteTable(
  'grinds',
  {
    id: text('id').primaryKey(),
    bladeSetId: text('blade_set_id')
      .notNull()
      .references(() => bladeSets.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    sameDayOrder: text('same_day_order', { enum: SAME_DAY_ORDERS }).notNull(),
    recordIndex: integer('record_index').notNull(),
    note: text('note').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [index('grinds_blade_set').on(table.bladeSetId, table.date)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    startTime: text('start_time').notNull(),
    endTime: text('end_time').notNull(),
    iceMinutes: integer('ice_minutes').notNull(),
    sessionTypeId: text('session_type_id')
      .notNull()
      .references(() => sessionTypes.id),
    rink: text('rink').notNull(),
    cost: text('cost'),
    note: text('note').notNull(),
    bladeSetId: text('blade_set_id').references(() => bladeSets.id),
    recordIndex: integer('record_index').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('sessions_date').on(table.date, table.startTime, table.recordIndex),
    index('sessions_type').on(table.sessionTypeId, table.date),
    index('sessions_blade_set').on(table.bladeSetId, table.date),
    index('sessions_record').on(table.recordIndex),
  ],
);

export const activities = sqliteTable(
  'activities',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    activityTypeId: text('activity_type_id')
      .notNull()
      .references(() => activityTypes.id),
    minutes: integer('minutes').notNull(),
    note: text('note').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('activities_session').on(table.sessionId, table.position),
    index('activities_type').on(table.activityTypeId),
  ],
);
