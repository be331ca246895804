import type { HelpTopic } from './helpTopic';

export const TIMING_HELP: HelpTopic = { title: 'Timing', items: [] };
