import type { HelpTopic } from './helpTopic';

export const ELEMENTS_HELP: HelpTopic = { title: 'Elements', items: [] };
