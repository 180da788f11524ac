import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useTimer } from '@/hooks/timer/useTimer';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import { buildTimerSession } from '@/lib/domain/timer/timerSession';

export function StopSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { clock } = useServices();
  const { run, saveRun, discardRun, resumeTimer } = useTimer((status) => status);
  const roundCount = (run && buildTimerSession(run, clock.now())?.rounds.length) ?? 0;
  const save = useAction(saveRun);
  const discard = useAction(discardRun);
  const resume = useAction(() => {
    onClose();
    return resumeTimer();
  });
  return (
    <Sheet title={getText('timer.stop.title')} onClose={onClose}>
      {roundCount > 0 && (
        <Button
          variant="contrast"
          size="glove"
          label={getText('timer.stop.save', { count: roundCount })}
          onPress={save.run}
        />
      )}
      <Button
        variant="secondary"
        size="glove"
        label={getText('timer.stop.resume')}
        onPress={resume.run}
      />
      <Button
        variant="plain"
        size="glove"
        label={getText('timer.stop.discard')}
        onPress={discard.run}
      />
    </Sheet>
  );
}
