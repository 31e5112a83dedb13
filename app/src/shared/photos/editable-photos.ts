import type { Signal } from '@angular/core';

export type PickProblem = 'cameraDenied' | 'galleryDenied' | 'noCamera' | 'pickFailed';

export type PhotoNotice =
  | { kind: PickProblem | 'tooMany' }
  | { kind: 'lost'; name: string | undefined }
  | { kind: 'undecodable'; name: string; format: string | undefined };

export interface EditablePhoto {
  readonly key: string;
  /** Null until the server has it. */
  readonly fileId: string | null;
  readonly state: 'preparing' | 'waiting' | 'uploading' | 'failed' | 'done';
  readonly previewUrl?: string;
  /** From 0 to 1. */
  readonly progress?: number;
  readonly failure?: string;
}

/** What the photo editor shows and changes. */
export interface EditablePhotos {
  readonly max: number;
  readonly photos: Signal<readonly EditablePhoto[]>;
  /** What went wrong the last time that photos were added. */
  readonly notices: Signal<readonly PhotoNotice[]>;
  /** Missing in a browser. */
  readonly openSettings?: () => void;
  add(origin?: 'gallery'): Promise<void>;
  addFiles(files: File[]): Promise<void>;
  move(from: number, to: number): void;
  remove(key: string): void;
  retry(key: string): void;
}
