import type { HelpTopic } from './helpTopic';

export const LOG_HELP: HelpTopic = {
  title: 'Log',
  items: [
    {
      icon: 'add-circle-outline',
      title: 'Log a session',
      text: 'The form starts with today’s date and the type, times, rink, cost and blades of your last session. Tap another type to fill in its usual ones. Tap a session in the list to change or delete it.',
    },
    {
      icon: 'time-outline',
      title: 'Times and ice time',
      text: 'Type 730 for 07:30 or 1930 for 19:30, or tap a length to set the end. Ice time is the minutes you really skated. Leave it blank for the whole session.',
    },
    {
      icon: 'pricetags-outline',
      title: 'Types and activities',
      text: 'Add activities to record what you worked on. In either list of types you can change the order and add, rename or delete a type. One that is in use can be merged into another.',
    },
    {
      icon: 'search-outline',
      title: 'Search',
      text: 'Finds words in rinks, types and the notes of sessions, activities and grinds. Type more words to narrow it down.',
    },
    {
      icon: 'cash-outline',
      title: 'By cost',
      text: 'Shows the total and average admission between two dates, both included. A session with a blank cost is left out of the average; a cost of 0 counts. A search narrows the totals too.',
    },
    {
      icon: 'snow-outline',
      title: 'Blades',
      text: 'Each session adds its length to its blade set, and you are reminded as the set nears its interval. Record grind starts the count again. Tap + to add a set, or a set or grind to change it.',
    },
    {
      icon: 'stats-chart-outline',
      title: 'Stats',
      text: 'Compares ice time with session time for each week, from Monday, or each month. Tap a bar for its figures, and the arrows for other weeks or months.',
    },
  ],
};
