import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type PanelProps, PanelSection, SelectControl } from '../panel/controls';

export function GymPanel({ fakes: { reminderScheduler, textSharing } }: PanelProps): ReactElement {
  const { reminders } = useStore(reminderScheduler.controls);
  const { sharedText } = useStore(textSharing.controls);
  return (
    <PanelSection title="Gym">
      <SelectControl
        label="Reminder permission"
        store={reminderScheduler.controls}
        field="permission"
        options={['undetermined', 'granted', 'denied']}
      />
      <details>
        <summary>Scheduled reminders: {reminders.length}</summary>
        {reminders.map(({ id, dueAtMs, title }) => (
          <div key={id}>
            {format(dueAtMs, 'EEE d MMM HH:mm')}: {title}
          </div>
        ))}
      </details>
      <div>Last shared text: {sharedText || 'none'}</div>
    </PanelSection>
  );
}
