import type { ProgramDetails } from '../program/types';
import { formatCount } from '../text/formatCount';
import type { Backup, UserData } from './backupFile';
import { createProgramFromRecord, NO_MEDIA } from './programRecord';

/** What is on the device before a restore. */
export interface DeviceInventory {
  programs: ProgramDetails[];
  sessions: { id: string }[];
  bladeSets: { id: string }[];
  grinds: { id: string }[];
}

export interface RestorePlan {
  /** The ISO 8601 instant at which the backup was made. */
  createdAt: string;
  data: UserData;
  counts: { label: string; backupCount: number; deviceCount: number }[];
  /** Names the device's records that the backup lacks, or is null if there are none. */
  deletionNotice: string | null;
  /** Names the programs whose music or picture is not on this device, or is null if there are none. */
  mediaNotice: string | null;
}

const RECORD_KINDS = [
  { key: 'programs', label: 'Programs', noun: 'program' },
  { key: 'sessions', label: 'Sessions', noun: 'session' },
  { key: 'bladeSets', label: 'Blade sets', noun: 'blade set' },
  { key: 'grinds', label: 'Grinds', noun: 'grind' },
] as const;

const MAX_NAMED_PROGRAM_COUNT = 3;

function joinPhrases(phrases: string[]): string {
  return phrases.length < 2 ? phrases.join('') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

function listProgramPhrases(programs: { name: string }[]): string[] {
  if (programs.length > MAX_NAMED_PROGRAM_COUNT) return [formatCount(programs.length, 'program')];
  return programs.map(({ name }) => `“${name}”`);
}

function listAbsentRecords<Item extends { id: string }>(records: Item[], backupRecords: { id: string }[]): Item[] {
  const backupIds = new Set(backupRecords.map(({ id }) => id));
  return records.filter(({ id }) => !backupIds.has(id));
}

function describeDeletions(backup: Backup, inventory: DeviceInventory): string | null {
  const phrases = RECORD_KINDS.flatMap(({ key, noun }) => {
    const absentCount = listAbsentRecords(inventory[key], backup[key]).length;
    if (absentCount === 0) return [];
    if (key !== 'programs') return formatCount(absentCount, noun);
    return listProgramPhrases(listAbsentRecords(inventory.programs, backup.programs));
  });
  return phrases.length === 0 ? null : `${joinPhrases(phrases)} will be deleted.`;
}

function describeMissingMedia(backup: Backup, { programs }: UserData): string | null {
  const withoutMusic = backup.programs.filter(
    ({ musicName }, index) => musicName !== null && programs[index].musicPath === null,
  );
  const withoutPicture = backup.programs.filter(
    ({ hasBackground }, index) => hasBackground && programs[index].backgroundPath === null,
  );
  const phrases = [
    ...(withoutMusic.length > 0 ? [`music for ${joinPhrases(listProgramPhrases(withoutMusic))}`] : []),
    ...(withoutPicture.length > 0 ? [`picture for ${joinPhrases(listProgramPhrases(withoutPicture))}`] : []),
  ];
  return phrases.length === 0 ? null : `You will need to choose the ${phrases.join(', and the ')} again.`;
}

/** Each restored program keeps the music and picture of the device's program with the same id. */
export function planRestore(backup: Backup, inventory: DeviceInventory): RestorePlan {
  const { createdAt, programs: records, ...otherData } = backup;
  const devicePrograms = new Map(inventory.programs.map((program) => [program.id, program]));
  const programs = records.map((record) => createProgramFromRecord(record, devicePrograms.get(record.id) ?? NO_MEDIA));
  const data = { ...otherData, programs };

  return {
    createdAt,
    data,
    counts: RECORD_KINDS.map(({ key, label }) => ({
      label,
      backupCount: backup[key].length,
      deviceCount: inventory[key].length,
    })),
    deletionNotice: describeDeletions(backup, inventory),
    mediaNotice: describeMissingMedia(backup, data),
  };
}
