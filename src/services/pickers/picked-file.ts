import { Refusal } from '../../core/errors';

export type PickKind = 'pdf' | 'csv' | 'any';

export interface PickRequest {
  readonly kind: PickKind;
  /** A larger file is refused before it is read. */
  readonly maxBytes: number;
}

export interface PhotoRequest {
  readonly source: 'camera' | 'library';
  readonly maxBytes: number;
}

/** A private copy that `files` can read until the callback settles. */
export interface PickedFile {
  /** Empty for a photo that has no name of its own. */
  readonly name: string;
  readonly size: number;
  readonly path: string;
}

export type ReadPicked<Result> = (file: PickedFile) => Promise<Result>;

const MEGABYTE = 1024 * 1024;

export function checkPickedSize(size: number, maxBytes: number): void {
  if (size === 0) {
    throw new Refusal('This file is empty.');
  }
  if (size > maxBytes) {
    const megabytes = Math.ceil((size / MEGABYTE) * 10) / 10;
    throw new Refusal(
      `This file is ${megabytes} MB. The limit is ${maxBytes / MEGABYTE} MB.`,
    );
  }
}
