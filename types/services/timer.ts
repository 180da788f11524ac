import type { Unsubscribe } from './core';

export type Cue = 'round_start' | 'warning' | 'round_end' | 'final_bell';

export interface CuePlayer {
  /** Keeps audio, and with it the app, running while the phone is locked. */
  startAudioSession(onHeartbeat: () => void): Promise<void>;
  playCue(cue: Cue): Promise<void>;
  /** Lets a cue that is playing finish. */
  stopAudioSession(): void;
  /** Selects whether other apps' audio is quieter during an audio session. */
  setDucking(isDucking: boolean): Promise<void>;
}

export interface ScheduledCue {
  cue: Cue;
  dueAtMs: number;
  title: string;
}

/** Plays cues as notifications, which the system delivers after it has suspended the app. */
export interface CueScheduler {
  /** Makes `cues` the only pending cues. Other notifications are not changed. */
  replaceCues(cues: ScheduledCue[]): Promise<void>;
}

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface LockScreenContent {
  /** True for the whole activity, such as "Sparring". iOS shows it once a countdown has passed. */
  name: string;
  /** The current state, such as "Round 3 of 6". */
  title: string;
  detail: string;
  /** Counts down to `endMs`, or up from `startMs` when `endMs` is null. Null shows no clock. */
  clock: { startMs: number; endMs: number | null } | null;
  /** The work intervals. iOS fills them without updates. */
  segments: TimeInterval[];
  /** Android needs a media service to play cues in the background. */
  playsCues: boolean;
}

/** A system setting that hides the lock-screen display or can silence cues. */
export type SystemRestriction = 'notifications' | 'alarms' | 'battery';

/** Shows one activity. Calls take effect in order. */
export interface LockScreen {
  /** Asks for the notification permission unless the user has already answered. */
  requestPermission(): Promise<void>;
  /** Shows or updates the activity. Make the first call while the app is in the foreground. */
  showActivity(content: LockScreenContent): Promise<void>;
  hideActivity(): Promise<void>;
  /** Keeps the strap's connection in the background, under a notification where the platform needs one. */
  setStrapNotice(notice: { title: string; detail: string } | null): Promise<void>;
  listRestrictions(): Promise<SystemRestriction[]>;
  openRestrictionSettings(restriction: SystemRestriction): Promise<void>;
}

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export interface Strap {
  id: string;
  name: string | null;
}

export interface StrapListener {
  /** Receives each value of the Heart Rate Measurement characteristic. */
  onPacket: (packet: Uint8Array) => void;
  /** Called at most once for a connection. */
  onDisconnect: () => void;
}

export interface HeartRateMonitor {
  requestPermission(): Promise<void>;
  getBluetoothState(): Promise<BluetoothState>;
  /** Can report a strap more than once. */
  startScan(onStrap: (strap: Strap) => void, onError: (error: unknown) => void): Unsubscribe;
  connectStrap(strapId: string, listener: StrapListener): Promise<void>;
  /** Also cancels a pending connection. */
  disconnectStrap(strapId: string): Promise<void>;
  /** Returns null for a strap without the battery service. */
  readBatteryPercent(strapId: string): Promise<number | null>;
}

export type Orientation = 'portrait' | 'landscape' | 'any';

export interface DeviceScreen {
  /** A phone starts in "portrait". A tablet always follows its sensor. */
  setOrientation(orientation: Orientation): Promise<void>;
  setKeepAwake(isAwake: boolean): Promise<void>;
}

export interface TimerServices {
  cuePlayer: CuePlayer;
  cueScheduler: CueScheduler;
  deviceScreen: DeviceScreen;
  heartRateMonitor: HeartRateMonitor;
  lockScreen: LockScreen;
}
