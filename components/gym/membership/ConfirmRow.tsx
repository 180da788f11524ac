import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ListRow } from '@/components/ui/layout/ListRow';

interface ConfirmRowProps {
  label: string;
  title: string;
  message: string;
  onConfirm: () => Promise<void>;
}

/** A row that asks before it ends the user's membership. */
export function ConfirmRow({ label, title, message, onConfirm }: ConfirmRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <ListRow
        icon={DoorOpen}
        color="red"
        title={label}
        titleColor="danger"
        trailing={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={label}
          onConfirm={() => onConfirm().then(closeSheet)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
