import type { HelpTopic } from './helpTopic';

export const PROGRAMS_HELP: HelpTopic = {
  title: 'Programs',
  items: [
    {
      icon: 'add',
      title: 'New',
      text: 'Name the program and choose its discipline and timing. The discipline decides which codes you are offered.',
    },
    {
      icon: 'albums-outline',
      title: 'Your programs',
      text: 'Each card shows the pattern and the total element score. Tap one to edit it; every change is saved as you go.',
    },
    { icon: 'search-outline', title: 'Search', text: 'Type any part of a name to narrow the list.' },
    {
      icon: 'ellipsis-horizontal',
      title: 'Rename, duplicate, share or delete',
      text: 'Tap the dots on a card, or press and hold the card. A duplicate is a safe way to try out changes.',
    },
    {
      icon: 'download-outline',
      title: 'Open a shared program',
      text: 'Save the program file that you were sent, then choose it here. It is added beside your own programs.',
    },
  ],
};
