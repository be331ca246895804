import type { HelpTopic } from './helpTopic';

export const PATTERN_HELP: HelpTopic = {
  title: 'Pattern',
  items: [
    {
      icon: 'pencil-outline',
      title: 'Draw',
      text: 'Trace your path with one finger, in the order you skate it. A ring marks the start and arrows show the direction.',
    },
    {
      icon: 'scan-outline',
      title: 'Zoom',
      text: 'Pinch with two fingers to zoom up to six times and to move around. The corner button fits the whole rink again.',
    },
    {
      icon: 'move-outline',
      title: 'Nudge',
      text: 'Drag a line to reshape it. The further you drag, the more of the line follows. Its markers move with it.',
    },
    {
      icon: 'cut-outline',
      title: 'Erase',
      text: '“Whole line” removes every line you touch. “Part” cuts out only what is under your finger: draw from one cut end to the other and the new piece joins up. Markers stay where they were.',
    },
    {
      icon: 'color-palette-outline',
      title: 'Colour',
      text: 'Choose a colour for new lines. Tap a line to recolour it, or brush along it to highlight just that part.',
    },
    {
      icon: 'people-outline',
      title: 'Man, lady or both',
      text: 'In pairs and couples dance, show and draw one partner’s pattern, or overlay the two. The lady’s lines are dashed. Lines drawn while overlaid belong to both.',
    },
    {
      icon: 'file-tray-outline',
      title: 'To place',
      text: 'With Draw or Nudge, elements that have no marker wait in the tray. Drag one onto the rink, or tap it and then tap the rink.',
    },
    {
      icon: 'location-outline',
      title: 'Markers',
      text: 'Drag a marker to move it; near a line, it snaps on. Tap it to select its element, step it along the line or return it to the tray. Zoom in to see crowded labels and numbers.',
    },
    {
      icon: 'sparkles-outline',
      title: 'Autoplace',
      text: 'Spreads the elements in the tray evenly along the pattern, between any you have placed. Tap it once more for “Place all again”.',
    },
    {
      icon: 'image-outline',
      title: 'Background picture',
      text: 'Trace over a picture from your gallery. Tap the button again to fade, replace or remove it.',
    },
    {
      icon: 'arrow-undo-outline',
      title: 'Undo and redo',
      text: 'Step through your last 50 changes, in any pane. Everything is saved as you go.',
    },
  ],
};
