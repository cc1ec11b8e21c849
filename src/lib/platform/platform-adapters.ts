import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { PushGateway } from './push-gateway';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Each function returns the function that unsubscribes `listener`. */
export interface DeviceEvents {
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}

/** Writes a file and opens the system share sheet for it. */
export interface FileExporter {
  shareCsv(file: { fileName: string; content: string }): Promise<void>;
  sharePdf(file: { fileName: string; html: string; isLandscape: boolean }): Promise<void>;
}

interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface LinkSharer {
  copyUrl(url: string): Promise<void>;
  /** Opens the system share sheet. */
  shareUrl(url: string): Promise<void>;
}

interface SystemSettings {
  openAppSettings(): Promise<void>;
}

interface ScreenReader {
  moveFocus(element: HostInstance): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The accessibility label. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** Every device capability that the app uses. The entry point passes the implementations to `App`. */
export interface PlatformAdapters {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  deviceEvents: DeviceEvents;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  linkSharer: LinkSharer;
  systemSettings: SystemSettings;
  screenReader: ScreenReader;
  pushGateway: PushGateway;
  /** An inline control that shows `value` and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  generateId(): string;
}
