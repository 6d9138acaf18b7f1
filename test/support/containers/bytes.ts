/** Concatenates strings (as UTF-8), byte arrays and buffers. */
export function joinBytes(...parts) {
  return Buffer.concat(parts.map((part) => (Buffer.isBuffer(part) ? part : Buffer.from(part))));
}

export function encodeBigEndian(value, byteCount = 4) {
  return Buffer.from(value.toString(16).padStart(byteCount * 2, '0'), 'hex');
}

export function encodeLittleEndian(value, byteCount = 4) {
  return encodeBigEndian(value, byteCount).reverse();
}
