import type { IRandomAccessTokenizer } from 'strtok3';

const ID3_SIGNATURE = 'ID3';
const ID3_HEADER_BYTES = 10;
/** The rest of the header is the size of the tag's body, at 7 bits per byte. */
const ID3_SIZE_OFFSET = 6;

async function peekBytes(
  tokenizer: IRandomAccessTokenizer,
  position: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  await tokenizer.peekBuffer(bytes, { position, mayBeLess: true });
  return bytes;
}

/** Whether the file is an ID3v2 tag followed by the 11 set bits that start an MPEG frame. */
export async function hasTaggedMpegSignature(tokenizer: IRandomAccessTokenizer): Promise<boolean> {
  const header = await peekBytes(tokenizer, 0, ID3_HEADER_BYTES);
  if (!String.fromCharCode(...header).startsWith(ID3_SIGNATURE)) return false;

  const bodyBytes = header.slice(ID3_SIZE_OFFSET).reduce((size, byte) => size * 0x80 + byte, 0);
  const [firstByte, secondByte = 0] = await peekBytes(tokenizer, ID3_HEADER_BYTES + bodyBytes, 2);
  return firstByte === 0xff && secondByte >= 0xe0;
}
