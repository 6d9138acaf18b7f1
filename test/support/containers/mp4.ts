import { encodeBigEndian, joinBytes } from './bytes';

const [BINARY, TEXT, PNG, INTEGER] = [0, 1, 14, 21];
const SAMPLE_RATE_HZ = 48_000;

function buildBox(type, ...parts) {
  const body = joinBytes(...parts);
  return joinBytes(encodeBigEndian(body.length + 8), Buffer.from(type, 'latin1'), body);
}

/** A box whose body is a zero version and flags field followed by 32-bit integers. */
function buildTableBox(type, ...values) {
  return buildBox(type, ...[0, ...values].map((value) => encodeBigEndian(value)));
}

function buildItem(type, dataType, ...values) {
  const header = joinBytes(encodeBigEndian(dataType), Buffer.alloc(4));
  return buildBox(type, ...values.map((value) => buildBox('data', header, value)));
}

function buildUserData(tags, image) {
  const encodeNumber = (value) => joinBytes(encodeBigEndian(value), Buffer.alloc(4));
  const itemList = buildBox(
    'ilst',
    buildItem('©nam', TEXT, tags.title),
    buildItem('©ART', TEXT, ...tags.artists),
    buildItem('©alb', TEXT, tags.album),
    buildItem('aART', TEXT, tags.albumArtist),
    buildItem('trkn', BINARY, encodeNumber(tags.trackNumber)),
    buildItem('disk', BINARY, encodeNumber(tags.discNumber)),
    buildItem('©day', TEXT, String(tags.year)),
    buildItem('cpil', INTEGER, [Number(tags.isCompilation)]),
    buildItem('covr', PNG, image),
  );
  return buildBox('udta', buildBox('meta', Buffer.alloc(4), itemList));
}

function buildTrack(durationMs) {
  const sampleCount = (durationMs * SAMPLE_RATE_HZ) / 1000;
  const audioFormat = joinBytes([0, 1, 0, 16], encodeBigEndian(SAMPLE_RATE_HZ, 6), [0, 0]);
  const sampleTable = buildBox(
    'stbl',
    buildBox(
      'stsd',
      encodeBigEndian(1, 8),
      buildBox('mp4a', encodeBigEndian(1, 8), Buffer.alloc(8), audioFormat),
    ),
    buildTableBox('stts', 1, 1, sampleCount),
    buildTableBox('stsc', 1, 1, 1, 1),
    buildTableBox('stsz', 0, 1, 64),
    buildTableBox('stco', 1, 28),
  );
  const media = buildBox(
    'mdia',
    buildTableBox('mdhd', 0, 0, SAMPLE_RATE_HZ, sampleCount, 0),
    buildBox('hdlr', Buffer.alloc(8), 'soun', Buffer.alloc(13)),
    buildBox('minf', sampleTable),
  );
  return buildBox('trak', buildTableBox('tkhd', 0, 0, 1, ...Array(17).fill(0)), media);
}

/** A track run whose samples have no fields. */
export function buildFragment(sampleCount) {
  return buildBox(
    'moof',
    buildBox('traf', buildTableBox('tfhd', 1), buildTableBox('trun', sampleCount, 0)),
  );
}

export function buildMp4({
  tags,
  image,
  durationMs,
  brand = 'M4A ',
  audioPacket = Buffer.alloc(64),
}) {
  return joinBytes(
    buildBox('ftyp', brand, Buffer.alloc(4), 'isom'),
    buildBox('mdat', audioPacket),
    buildBox('moov', buildTrack(durationMs), buildUserData(tags, image)),
  );
}
