import type { HelpTopic } from './helpTopic';

export const LOG_HELP: HelpTopic = { title: 'Log', items: [] };
