import { LEVELS } from '../program/types';
import type { Catalog, CodeRecord, ElementCode } from './types';

function createCode(record: CodeRecord): ElementCode {
  const { baseValues = {} } = record;
  return {
    id: record.id,
    code: record.code,
    description: record.description,
    type: record.type,
    disciplines: record.disciplines,
    aliases: record.aliases ?? [],
    keywords: record.keywords ?? '',
    isScored: record.baseValues !== undefined || record.levels !== undefined,
    levels: record.levels ?? LEVELS.filter((level) => level in baseValues),
    season: record.season ?? null,
    baseValues,
    calls: record.calls ?? [],
    callValues: record.callValues ?? {},
    goeSteps: record.goeSteps ?? {},
    negativeGoeSteps: record.negativeGoeSteps ?? {},
    partnerParts: null,
  };
}

function joinPartnerParts(lady: ElementCode, man: ElementCode, description: string): ElementCode {
  const code = `${lady.code}+${man.code}`;
  return { ...lady, id: code, code, description, partnerParts: { lady, man } };
}

/** Fills in the defaults of `records`, and joins the lady's and the man's half of an element into one code. */
export function createCatalog(records: CodeRecord[]): Catalog {
  const manCodeIds = new Set(records.map((record) => record.partnerElement?.manCodeId));

  const codes = records
    .filter((record) => !manCodeIds.has(record.id))
    .map((record) => {
      if (!record.partnerElement) return createCode(record);
      const { manCodeId, description } = record.partnerElement;
      const manRecord = records.find(({ id }) => id === manCodeId);
      if (!manRecord) throw new Error(`manCodeId of ${record.id} must be the id of a record, received ${manCodeId}`);
      return joinPartnerParts(createCode(record), createCode(manRecord), description);
    });

  return { codes, codesById: new Map(codes.map((code) => [code.id, code])) };
}
