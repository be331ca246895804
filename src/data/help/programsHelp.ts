import type { HelpTopic } from './helpTopic';

export const PROGRAMS_HELP: HelpTopic = { title: 'Programs', items: [] };
