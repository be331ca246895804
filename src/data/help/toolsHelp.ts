import { VALUES_SEASON_NOTE } from '../catalog';
import type { HelpTopic } from './helpTopic';

export const TOOLS_HELP: HelpTopic = {
  title: 'Tools',
  items: [
    {
      icon: 'search-outline',
      title: 'Code finder',
      text: `Search by code or by name, such as 3Lz or camel. Results are grouped by type, with the base value of each level. ${VALUES_SEASON_NOTE}`,
    },
    {
      icon: 'funnel-outline',
      title: 'Shortcuts and disciplines',
      text: 'The chips show one type, such as J for jumps or Sp for spins. The discipline filter hides the codes that your discipline does not use.',
    },
    {
      icon: 'musical-notes-outline',
      title: 'BPM calculator',
      text: 'Play your music and tap the pad on every beat. The tempo appears after 4 taps and averages the last 8. A pause of over 2 seconds is left out. Tap Reset before another piece.',
    },
    {
      icon: 'pulse-outline',
      title: 'Send to metronome',
      text: 'Sets the metronome to the tempo that you tapped, within its range of 60 to 250 BPM.',
    },
  ],
};
