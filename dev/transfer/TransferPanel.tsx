import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type PanelProps, PanelSection } from '../panel/controls';
import type { SharedFile } from './fileSharing.fake';

export function TransferPanel({ fakes: { fileSharing } }: PanelProps): ReactElement {
  const { sharedFile } = useStore(fileSharing.controls);
  return (
    <PanelSection title="Share sheet">
      {sharedFile ? (
        <button onClick={() => downloadFile(sharedFile)}>Download {sharedFile.name}</button>
      ) : (
        <div>No file shared yet</div>
      )}
    </PanelSection>
  );
}

function downloadFile({ name, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
