import type { ComponentType } from 'react';

import type { ScanRequest, ScanResult, ScanStage } from './api';
import type { Plan, PlanId, PurchaseOutcome, StoreEntitlement } from './entitlement';
import type { Rectangle } from './geometry';
import type { ScanFailure } from './scan';
import type { CalendarDate } from './time';

type Unsubscribe = () => void;

/** A file in a multipart body: React Native's file descriptor, or a standard `File`. */
type UploadPart = { uri: string; name: string; type: string } | File;

export interface ScanUpload extends Required<Omit<ScanRequest, 'image'>> {
  image: UploadPart;
}

export type UploadOutcome = { result: ScanResult } | { failure: ScanFailure };

export interface ScanApi {
  /** Never rejects: every failure is returned as an outcome. */
  uploadScan(upload: ScanUpload, signal: AbortSignal): Promise<UploadOutcome>;
  /** Rejects unless the server confirms the deletion. */
  deleteScan(scanId: string): Promise<void>;
  subscribeToStages(scanId: string, onStage: (stage: ScanStage) => void): Unsubscribe;
}

/** Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports changes made outside `purchase`, such as an approval or a renewal. */
  subscribeToUpdates(onUpdate: () => void): Unsubscribe;
}

/** `photoPath` is relative to the document directory, as in `Scan.imageLocalUri`. */
export interface FileStorage {
  /** Copies `sourceUri` into storage that is excluded from backups, and returns its `photoPath`. */
  savePhoto(sourceUri: string, scanId: string): Promise<string>;
  /** Does no I/O, because list rows call it while rendering. */
  getPhotoUri(photoPath: string): string;
  hasPhoto(photoPath: string): boolean;
  listPhotoPaths(): string[];
  readPhotoBase64(photoPath: string): Promise<string>;
  createUploadPart(photoPath: string): UploadPart;
  /** Succeeds when the photo is already missing. */
  deletePhoto(photoPath: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  /** Writes base64 JPEG data to a temporary file and returns its URI. */
  writeTemporaryPhoto(base64: string): Promise<string>;
  /** Deletes every camera, picker, cropper, manipulator and PDF file, apart from `retainedUri`. */
  deleteTemporaryFiles(retainedUri?: string): Promise<void>;
}

export interface Reminder {
  id: string;
  trackId: string;
  title: string;
  body: string;
}

export interface ScheduledReminder extends Reminder {
  date: Date;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showReminder(reminder: Reminder): Promise<void>;
  /** Idempotent: afterwards exactly `reminders` are scheduled. Calls must not overlap. */
  replaceScheduledReminders(reminders: ScheduledReminder[]): Promise<void>;
  dismissDeliveredReminders(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToReminderTaps(onTap: (trackId: string) => void): Unsubscribe;
}

export interface PdfDocument {
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
  paperSize: 'a4' | 'letter';
}

/** A compact control that shows `value` and opens the platform's calendar. */
export interface DateInputProps {
  label: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

/** Everything that an entry point supplies to the app. */
export interface Services {
  scanApi: ScanApi;
  billing: Billing;
  fileStorage: FileStorage;
  notifications: Notifications;
  /** Returns face bounds in image pixels, which can extend past the image. */
  detectFaces(imageUri: string): Promise<Rectangle[]>;
  /** Returns base64 JPEG data in which each region is unrecognizable. */
  blurRegions(imageUri: string, regions: Rectangle[]): Promise<string>;
  sharePdf(document: PdfDocument): Promise<void>;
  openSystemSettings(): Promise<void>;
  DateInput: ComponentType<DateInputProps>;
}
