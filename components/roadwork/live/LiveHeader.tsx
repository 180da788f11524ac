import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { DetailHeader } from '@/components/ui/screens/DetailHeader';
import { useRecording } from '@/hooks/roadwork/useRecording';
import { getText } from '@/i18n/getText';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import { SignalBars } from '../SignalBars';

export function LiveHeader({
  mode,
  usesGps,
}: {
  mode: RoadworkMode;
  usesGps: boolean;
}): ReactElement {
  const state = useRecording((status) => status.metrics?.state ?? 'paused');
  const signal = useRecording((status) => status.metrics?.signal ?? 'searching');
  const sourceText = getText(
    usesGps ? `roadwork.signal.${signal}.title` : 'roadwork.live.timeOnly',
  );
  return (
    <DetailHeader
      title={getText(`common.modes.${mode}`)}
      subtitle={state === 'recording' ? sourceText : getText(`roadwork.live.states.${state}`)}
      action={usesGps && state !== 'paused' && <SignalBars signal={signal} />}
      backIcon={ChevronDown}
      backLabel={getText('roadwork.live.hide')}
    />
  );
}
