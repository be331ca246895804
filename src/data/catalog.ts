import { createCatalog } from '../domain/catalog/createCatalog';
import type { CodeRecord } from '../domain/catalog/types';
import codeRecords from './element-codes.json';

export const catalog = createCatalog(codeRecords as CodeRecord[]);

/** The season of the values in element-codes.json. */
export const VALUES_SEASON = '2026/27';

export const VALUES_SEASON_NOTE = `Base values are the ISU’s for ${VALUES_SEASON}. Some couples dance values are from 2025/26.`;
