import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const SIDE_PIXELS = 16;
/** 8 bits per channel, RGB, and the default compression, filter and interlace methods. */
const PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const NO_ROW_FILTER = Buffer.from([0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    content,
    encodeUint32(crc32(content)),
  ]);
}

/** Encodes a small PNG filled with the 24-bit `color`. */
export function createPngBytes(color: number): Uint8Array {
  const side = encodeUint32(SIDE_PIXELS);
  const pixel = encodeUint32(color).subarray(1);
  const row = Buffer.concat([NO_ROW_FILTER, ...Array(SIDE_PIXELS).fill(pixel)]);
  const rows = Buffer.concat(Array(SIDE_PIXELS).fill(row));
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([side, side, PIXEL_FORMAT])),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
