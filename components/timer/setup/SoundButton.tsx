import BellRing from 'lucide-react-native/icons/bell-ring';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowList } from '@/components/ui/layout/ListCard';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { RestrictionNotices } from './RestrictionNotices';

const SWITCHES = [
  { field: 'areBellsOn', icon: BellRing, color: 'red' },
  { field: 'isWarningOn', icon: Timer, color: 'amber' },
  { field: 'isDucking', icon: Music, color: 'violet' },
] as const;

export function SoundButton(): ReactElement {
  const { soundStore, services } = useUserRuntime();
  const { settings, updateSettings } = useStore(soundStore);
  const [isOpen, setIsOpen] = useState(false);
  const update = useAction(updateSettings);
  const bellTest = useAction(() => services.cuePlayer.playCue('round_start'));
  return (
    <>
      <IconButton
        variant="header"
        icon={settings.areBellsOn ? Volume2 : VolumeX}
        label={getText('timer.sound.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={getText('timer.sound.title')} onClose={() => setIsOpen(false)}>
          <RowList>
            {SWITCHES.map(({ field, ...tile }) => (
              <SwitchRow
                key={field}
                {...tile}
                title={getText(`timer.sound.${field}.title`)}
                subtitle={getText(`timer.sound.${field}.description`)}
                value={settings[field]}
                onChange={(value) => update.run({ [field]: value })}
              />
            ))}
          </RowList>
          <Button
            variant="secondary"
            icon={Volume2}
            label={getText('timer.sound.test')}
            onPress={bellTest.run}
          />
          <RestrictionNotices restrictions={['notifications', 'alarms', 'battery']} />
        </Sheet>
      )}
    </>
  );
}
