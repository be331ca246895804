export interface Credit {
  title: string;
  text: string;
  links: { label: string; url: string }[];
}

export const CREDITS: Credit[] = [
  {
    title: 'Scale of values',
    text: 'Singles and pairs values are from ISU Communication 2786 (2026/27). Ice dance values are from ISU Communication 2705 (2025/26), updated where 2026/27 protocols or the Field Guide confirm a figure. No values were found for solo dance.',
    links: [],
  },
  {
    title: 'Dance tempos and steps',
    text: 'Tempos, step lists and some ice dance values are adapted from the Field Guide to Figure Skating by Martyn Greville-Giddings, which is licensed under CC BY-SA 4.0. The descriptions are Rinktrace’s own.',
    links: [
      { label: 'figureskating.guide', url: 'https://figureskating.guide' },
      { label: 'CC BY-SA 4.0 licence', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
    ],
  },
  {
    title: 'Cross-checks and notation',
    text: 'Tempos and step definitions were compared with Skate Canada, ice-dance.com and Igor Lukanin’s timing chart. Step notation draws on Skreate and figure-skating-diagrams. Rink markings follow the IIHF rule book.',
    links: [],
  },
  {
    title: 'Typeface and icons',
    text: 'Inter is used under the SIL Open Font License 1.1, and Ionicons under the MIT licence.',
    links: [],
  },
];
