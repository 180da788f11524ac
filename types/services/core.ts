import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  openDatabase(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppHost {
  version: string;
  /** The ISO 3166 region of the device's locale. */
  regionCode: string | null;
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  /** Reports the URL that launched the app, then each URL that is opened later. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  subscribeToVisibility(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playHaptic(kind: 'selection' | 'impact' | 'success'): void;
}

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog closes itself. */
  onClose: () => void;
}

export interface CoreServices {
  apiUrl: string;
  appHost: AppHost;
  clock: Clock;
  createId: () => string;
  databaseFiles: DatabaseFiles;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  network: Network;
  preferenceStorage: KeyValueStorage;
  tokenStorage: KeyValueStorage;
}
