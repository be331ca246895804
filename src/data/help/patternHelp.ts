import type { HelpTopic } from './helpTopic';

export const PATTERN_HELP: HelpTopic = { title: 'Pattern', items: [] };
