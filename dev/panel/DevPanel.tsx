import { type CSSProperties, type PropsWithChildren, type ReactElement, useState } from 'react';
import { AccountChooser } from '../account/AccountChooser';
import { AccountPanel } from '../account/AccountPanel';
import { CampPanel } from '../camp/CampPanel';
import { CorePanel } from '../core/CorePanel';
import { GymPanel } from '../gym/GymPanel';
import { NutritionPanel } from '../nutrition/NutritionPanel';
import { RoadworkPanel } from '../roadwork/RoadworkPanel';
import { SpeechPanel } from '../speech/SpeechPanel';
import { CueSpeaker } from '../timer/CueSpeaker';
import { TimerPanel } from '../timer/TimerPanel';
import { TransferPanel } from '../transfer/TransferPanel';
import type { PanelProps } from './controls';

const PANELS = [
  CorePanel,
  AccountPanel,
  SpeechPanel,
  TimerPanel,
  RoadworkPanel,
  NutritionPanel,
  CampPanel,
  GymPanel,
  TransferPanel,
];
const PANEL_WIDTH = 300;

/** Wraps the app. The controls of the fakes stay closed behind a handle on the right edge. */
export function DevPanel({ fakes, children }: PropsWithChildren<PanelProps>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children}
      <AccountChooser fakes={fakes} />
      <CueSpeaker fakes={fakes} />
      <button
        id="dev-panel-handle"
        title="Dev panel"
        aria-expanded={isOpen}
        style={{ ...styles.handle, right: isOpen ? PANEL_WIDTH : 0 }}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <aside style={styles.panel}>
          {PANELS.map((Panel, index) => (
            <Panel key={index} fakes={fakes} />
          ))}
        </aside>
      )}
    </>
  );
}

const styles = {
  handle: {
    position: 'fixed',
    top: '42%',
    zIndex: 10_000,
    width: 10,
    height: 56,
    padding: 0,
    border: 0,
    borderRadius: '6px 0 0 6px',
    background: '#8888',
    cursor: 'pointer',
  },
  panel: {
    position: 'fixed',
    inset: '0 0 0 auto',
    zIndex: 10_000,
    boxSizing: 'border-box',
    width: PANEL_WIDTH,
    display: 'grid',
    alignContent: 'start',
    gap: 12,
    padding: 12,
    overflowY: 'auto',
    background: '#222',
    color: '#fff',
    colorScheme: 'dark',
    font: '13px system-ui',
  },
} satisfies Record<string, CSSProperties>;
