import type { HelpTopic } from './helpTopic';

export const TOOLS_HELP: HelpTopic = { title: 'Tools', items: [] };
