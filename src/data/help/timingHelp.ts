import type { HelpTopic } from './helpTopic';

export const TIMING_HELP: HelpTopic = {
  title: 'Timing',
  items: [
    {
      icon: 'options-outline',
      title: 'Timing settings',
      text: 'Tap the title above the seek bar to choose music, set the tempo, signature and bars, or use a dance preset. Changing between time-based and beat-based clears the marks or beats.',
    },
    {
      icon: 'flag-outline',
      title: 'Mark',
      text: 'In a time-based program, tap the large button to start the music, then tap it again as each element starts. The button names the next one, and Undo takes a mark back.',
    },
    {
      icon: 'keypad-outline',
      title: 'Beats',
      text: 'In a beat-based program, tap each step’s length as the dance chart gives it, and the bar and beat are worked out for you. With music, mark where beat 1 falls in the timing settings.',
    },
    {
      icon: 'create-outline',
      title: 'Adjust one element',
      text: 'Tap its row to mark it again, move it by 0.1 s, set its bar, beat or length, clear it or play from there. A new length moves that partner’s later steps.',
    },
    {
      icon: 'play-outline',
      title: 'Replay',
      text: 'A dot travels the pattern and reaches each marker at its time. Drag the bar to seek, go back to the start, or turn on repeat. The metronome counts in for one bar.',
    },
    {
      icon: 'people-outline',
      title: 'Man, Lady or Both',
      text: 'Time and watch one partner, or both together. The man’s dot is the larger, blue one and the lady’s is pink.',
    },
    {
      icon: 'warning-outline',
      title: 'Warnings',
      text: 'A start that is out of order, or past the last bar or the end of the music, is kept and flagged. Tap the row to put it right.',
    },
  ],
};
