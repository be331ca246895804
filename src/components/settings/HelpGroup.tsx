import { type ReactElement, useState } from 'react';

import { ELEMENTS_HELP } from '../../data/help/elementsHelp';
import type { HelpTopic } from '../../data/help/helpTopic';
import { LOG_HELP } from '../../data/help/logHelp';
import { METRONOME_HELP } from '../../data/help/metronomeHelp';
import { PATTERN_HELP } from '../../data/help/patternHelp';
import { PROGRAMS_HELP } from '../../data/help/programsHelp';
import { SETTINGS_HELP } from '../../data/help/settingsHelp';
import { TIMING_HELP } from '../../data/help/timingHelp';
import { TOOLS_HELP } from '../../data/help/toolsHelp';
import { HelpSheet } from '../common/HelpSheet';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SettingsGroup } from './SettingsGroup';

const HELP_ROWS: { topic: HelpTopic; icon: IconName; description: string }[] = [
  { topic: PROGRAMS_HELP, icon: 'albums-outline', description: 'Creating, finding and sharing' },
  { topic: PATTERN_HELP, icon: 'pencil-outline', description: 'Drawing on the rink' },
  { topic: ELEMENTS_HELP, icon: 'list-outline', description: 'Levels, GOE and the score' },
  { topic: TIMING_HELP, icon: 'musical-notes-outline', description: 'Music, beats and replay' },
  { topic: METRONOME_HELP, icon: 'pulse-outline', description: 'Tempo and dance presets' },
  { topic: TOOLS_HELP, icon: 'construct-outline', description: 'Code finder and BPM calculator' },
  { topic: LOG_HELP, icon: 'calendar-outline', description: 'Sessions, blades and stats' },
  { topic: SETTINGS_HELP, icon: 'settings-outline', description: 'Preferences and backups' },
];

export function HelpGroup(): ReactElement {
  const [openTopic, setOpenTopic] = useState<HelpTopic | null>(null);
  return (
    <>
      <SettingsGroup title="Help">
        {HELP_ROWS.map(({ topic, icon, description }) => (
          <ListRow
            key={topic.title}
            icon={icon}
            title={topic.title}
            description={description}
            aria-label={`${topic.title} help`}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
      </SettingsGroup>
      <HelpSheet topic={openTopic} onClose={() => setOpenTopic(null)} />
    </>
  );
}
