import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { FILE_SIZE_FIELD_BYTES, getEdgeLengths, UNREADABLE_FILE_SIZE } from './protocol';

function allocateRecord(sizeBytes: number): Buffer {
  const { headLength, tailLength } = getEdgeLengths(sizeBytes);
  const record = Buffer.alloc(FILE_SIZE_FIELD_BYTES + headLength + tailLength);
  record.writeDoubleBE(sizeBytes);
  return record;
}

function readRecord(filePath: string): Buffer {
  const fileDescriptor = openSync(filePath, 'r');
  try {
    const sizeBytes = fstatSync(fileDescriptor).size;
    const { headLength, tailLength } = getEdgeLengths(sizeBytes);
    const record = allocateRecord(sizeBytes);
    readSync(fileDescriptor, record, FILE_SIZE_FIELD_BYTES, headLength, 0);
    readSync(
      fileDescriptor,
      record,
      record.length - tailLength,
      tailLength,
      sizeBytes - tailLength,
    );
    return record;
  } finally {
    closeSync(fileDescriptor);
  }
}

/** Returns one file's part of a ROUTES.fileEdges response. One unreadable file fails no other. */
export function encodeFileEdges(filePath: string | null): Buffer {
  if (filePath === null) return allocateRecord(UNREADABLE_FILE_SIZE);
  try {
    return readRecord(filePath);
  } catch {
    return allocateRecord(UNREADABLE_FILE_SIZE);
  }
}
