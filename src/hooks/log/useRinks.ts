import { listRinks } from '../../services/database/repositories/sessionRepository';
import { useDatabaseQuery } from '../common/useDatabaseQuery';

/** Returns the rinks of earlier sessions, most recently visited first. */
export function useRinks(): string[] {
  return useDatabaseQuery('log', listRinks);
}
