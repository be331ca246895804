import { VALUES_SEASON, VALUES_SEASON_NOTE } from '../catalog';
import type { HelpTopic } from './helpTopic';

export const ELEMENTS_HELP: HelpTopic = {
  title: 'Elements',
  items: [
    {
      icon: 'add',
      title: 'Add from the code finder',
      text: 'Tap + and then every code that you want, in skating order. They join the end of the list.',
    },
    {
      icon: 'create-outline',
      title: 'Type or paste codes',
      text: 'Enter one code or a whole program, such as 3Lz+3T, FCSp4, 3F+2A+SEQ x. Commas or spaces separate elements, and capitals do not matter. Tap a suggestion to finish a code, and the arrow to add them all.',
    },
    {
      icon: 'options-outline',
      title: 'Level, GOE and note',
      text: 'Tap a row, then a level or a grade, and watch the total move. Steps have no level or score. Delete is there too, and Undo brings an element back.',
    },
    {
      icon: 'reorder-two-outline',
      title: 'Change the order',
      text: 'Drag a row by its handle, or open it and use the up and down arrows. A combination moves as one.',
    },
    {
      icon: 'link',
      title: 'Combinations and sequences',
      text: 'Open a jump and tap “Add a jump to this one”, or “Join” to link it to the next in the list. Then choose Combination or Sequence. Each holds up to three jumps and a linking Euler; a combination lift holds two lifts. “Split up” separates them.',
    },
    {
      icon: 'flag-outline',
      title: 'Calls and bonuses',
      text: 'Under “More”, mark q, <, <<, e, !, V, a repeat (+REP) or the second half (x). Only those that the element can take are shown.',
    },
    {
      icon: 'calculator-outline',
      title: 'Simple or ISU scoring',
      text: `The chip on the total chooses the rules. Simple makes each grade 10 % of the base value; ISU ${VALUES_SEASON} gives the number on a protocol. When they differ, the card shows the other total: tap it to switch.`,
    },
    {
      icon: 'pricetag-outline',
      title: 'Base values',
      text: `${VALUES_SEASON_NOTE} Under “More”, type your own for any level, and “Reset” to go back. In solo dance, pattern dances and choreographic elements use the couples value, and the rest show “Add value” until you enter one.`,
    },
    {
      icon: 'people-outline',
      title: 'Man, lady or both',
      text: 'In pairs and couples dance, choose whose steps you see. Steps that you add belong to the partner in view; change that with “Skated by”. Scored elements belong to both, and twizzles and step sequences have a level for each.',
    },
    {
      icon: 'location-outline',
      title: 'Numbers',
      text: 'A row’s number is its marker on the pattern. Selecting one selects the other.',
    },
  ],
};
