import type { ComponentType } from 'react';

export interface Clock {
  getCurrentTime(): Date;
  /** IANA name, such as Europe/London. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** Whether the device has a network. The server may still be unreachable. */
export interface Connectivity {
  /** Returns the last known state, which is true until the platform first reports. */
  isOnline(): boolean;
  /** Calls `listener` on each change and returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onCancel(): void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** UTF-8 text. */
  content: string;
}

/** Opens the system share sheet. Both methods resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface SystemSettings {
  /** Opens this app's page, where the user can grant a denied permission. */
  open(): Promise<void>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface Billing {
  listEntitlements(): Promise<string[]>;
  purchase(productId: string): Promise<void>;
}
