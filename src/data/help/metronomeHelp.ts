import type { HelpTopic } from './helpTopic';

export const METRONOME_HELP: HelpTopic = { title: 'Metronome', items: [] };
