import type Ionicons from '@expo/vector-icons/Ionicons';

export interface HelpItem {
  icon: keyof typeof Ionicons.glyphMap;
  title: string;
  text: string;
}

export interface HelpTopic {
  title: string;
  items: HelpItem[];
}
