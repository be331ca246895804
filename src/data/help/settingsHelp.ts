import type { HelpTopic } from './helpTopic';

export const SETTINGS_HELP: HelpTopic = {
  title: 'Settings',
  items: [
    {
      icon: 'contrast-outline',
      title: 'Appearance',
      text: 'Keep the app light or dark, or choose System to follow your device.',
    },
    {
      icon: 'cash-outline',
      title: 'Currency symbol',
      text: 'Shown beside every cost. Changing it does not convert the costs you have logged.',
    },
    {
      icon: 'snow-outline',
      title: 'Default blade interval',
      text: 'The hours between grinds for each blade set you add from now on. To change an existing set, edit it under Blades in the Log tab.',
    },
    {
      icon: 'notifications-outline',
      title: 'Notifications',
      text: 'One reminder when a grind is coming up, and one when it is due. With notifications off, the Log tab still shows a dot and a banner.',
    },
    {
      icon: 'archive-outline',
      title: 'Backups',
      text: 'Everything is kept on this device. Save a backup file somewhere safe, and restore it on a new phone. Restoring replaces what is here.',
    },
  ],
};
