import type { HelpTopic } from './helpTopic';

export const METRONOME_HELP: HelpTopic = {
  title: 'Metronome',
  items: [
    {
      icon: 'speedometer-outline',
      title: 'Tempo',
      text: 'Drag round the dial, step with − and +, or tap the number to type it. The range is 60 to 250 BPM, and you can change it while playing.',
    },
    {
      icon: 'pulse-outline',
      title: 'Time signature and beat lights',
      text: 'Choose 2/4, 3/4 or 4/4. Beat 1 has a higher, louder click. The lights under the dial follow the clicks, so you can keep time where earpieces are not allowed.',
    },
    {
      icon: 'musical-notes-outline',
      title: 'Dances',
      text: 'Tap a dance to take its tempo and time signature. The magnifier searches names, other names such as 14 Step, and tempos. Check the current rulebook before a test.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'With the screen off',
      text: 'The clicks continue on other tabs and with the screen locked. Pause them from the Lock Screen, or tap Stop on the bar that other tabs show. Replaying a program stops the metronome.',
    },
  ],
};
