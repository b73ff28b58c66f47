import { Reader } from 'protobufjs/minimal';

import { ImportError } from '../ImportError';

function readField<Value>(
  message: Uint8Array,
  fieldNumber: number,
  readValue: (reader: Reader) => Value,
): Value | undefined {
  const reader = Reader.create(message);
  try {
    while (reader.pos < reader.len) {
      const tag = reader.uint32();
      if (tag >>> 3 === fieldNumber) return readValue(reader);
      reader.skipType(tag & 0x07);
    }
  } catch (error) {
    throw new ImportError('corrupt_package', `Protobuf field ${fieldNumber} is unreadable.`, {
      cause: error,
    });
  }
  return undefined;
}

export function readIntegerField(message: Uint8Array, fieldNumber: number): number {
  return readField(message, fieldNumber, (reader) => reader.uint32()) ?? 0;
}

export function readStringField(message: Uint8Array, fieldNumber: number): string {
  return readField(message, fieldNumber, (reader) => reader.string()) ?? '';
}
