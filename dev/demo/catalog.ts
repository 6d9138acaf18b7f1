import { STYLES, type Style } from './styles';
import { DEFAULT_ARTWORK_DESIGN, type ArtworkDesign } from '../artwork/renderArtwork';

export interface DemoAlbum {
  directoryPath: string;
  title: string;
  /** null for a compilation. */
  artist: string | null;
  year: number;
  style: Style;
  artwork: ArtworkDesign;
  /** Stores the artwork as cover.png instead of embedding it. */
  hasCoverFile?: boolean;
  /** Track titles by disc. `Artist - Title` gives a track its own artist. */
  discs: readonly (readonly string[])[];
}

/** All names are invented. */
export const DEMO_ALBUMS: readonly DemoAlbum[] = [
  {
    directoryPath: 'Music/Rock/Blue Harbor/2023 Coastline',
    title: 'Coastline',
    artist: 'Blue Harbor',
    year: 2023,
    style: STYLES.rock,
    artwork: DEFAULT_ARTWORK_DESIGN,
    discs: [
      ['Backroads', 'Signal Fire', 'Salt in the Air', 'Undertow'],
      ['Harbor Lights', 'Slow Ferry', 'Last Stop'],
    ],
  },
  {
    directoryPath: 'Music/Rock/Blue Harbor/2019 Low Tide',
    title: 'Low Tide',
    artist: 'Blue Harbor',
    year: 2019,
    style: STYLES.rock,
    artwork: { motif: 'sailboat', palette: ['#7cc6c9', '#0f4c5c', '#e85d3f', '#fff6e5'] },
    discs: [['Breakwater', 'Driftwood', 'Blue Harbor feat. Mira Sol - Northern Pier', 'Gulls']],
  },
  {
    directoryPath: 'Music/Rock/North Arcade - Maps',
    title: 'Maps',
    artist: 'North Arcade',
    year: 2021,
    style: STYLES.rock,
    artwork: { motif: 'blocks', palette: ['#efe2d0', '#d1603d', '#221d23', '#f2b134'] },
    discs: [['Atlas', 'Contour Lines', 'Due West', 'You Are Here']],
  },
  {
    directoryPath: 'Music/Electronic/Mira Sol/Daybreak',
    title: 'Daybreak',
    artist: 'Mira Sol',
    year: 2024,
    style: STYLES.electronic,
    artwork: { motif: 'rings', palette: ['#0b3d36', '#4fb490', '#9be0b8', '#f3f5c4'] },
    discs: [['Afterglow', 'Bloom', 'First Light', 'Glass Garden', 'Solar Wind']],
  },
  {
    directoryPath: 'Music/Electronic/Mira Sol/Upstairs',
    title: 'Upstairs',
    artist: 'Mira Sol',
    year: 2020,
    style: STYLES.electronic,
    artwork: { motif: 'stairs', palette: ['#f9d5cf', '#2b3a8f', '#f0524f', '#6f86e8'] },
    discs: [['Mezzanine', 'Rooftop', 'Skylight']],
  },
  {
    directoryPath: 'Music/Electronic/Paper Lanterns - Signals',
    title: 'Signals',
    artist: 'Paper Lanterns',
    year: 2022,
    style: STYLES.electronic,
    artwork: { motif: 'bars', palette: ['#1b1b3a', '#ff3d6e', '#5fd4d9', '#ffe8a3'] },
    discs: [['Amber Lights', 'Carrier Wave', 'Long Distance', 'Relay']],
  },
  {
    directoryPath: 'Music/Jazz/The Odile Marsh Trio - Corner Table',
    title: 'Corner Table',
    artist: 'The Odile Marsh Trio',
    year: 2017,
    style: STYLES.jazz,
    artwork: { motif: 'tiles', palette: ['#1f2a30', '#e9a820', '#c8452d', '#f3e9d2'] },
    discs: [['Closing Time Stroll', 'Espresso for Two', 'Rain on Fifth', 'Velvet Coat']],
  },
  {
    directoryPath: 'Music/Jazz/月見カルテット - 夜の散歩',
    title: '夜の散歩',
    artist: '月見カルテット',
    year: 2018,
    style: STYLES.jazz,
    artwork: { motif: 'crescent', palette: ['#141c3f', '#33508f', '#24356b', '#ffe9a8'] },
    discs: [['三日月', '雨あがり', '終電のあとで']],
  },
  {
    directoryPath: 'Music/Classical/Вера Лесная - Зимние этюды',
    title: 'Зимние этюды',
    artist: 'Вера Лесная',
    year: 2015,
    style: STYLES.classical,
    artwork: { motif: 'mountains', palette: ['#a9c8e0', '#27476e', '#5b84b1', '#ffffff'] },
    discs: [['Первый снег', 'Тихий вечер', 'Оттепель']],
  },
  {
    directoryPath: 'Music/Classical/Ilse Verhoeven - Cloister Preludes',
    title: 'Cloister Preludes',
    artist: 'Ilse Verhoeven',
    year: 2012,
    style: STYLES.classical,
    artwork: { motif: 'arches', palette: ['#4a1c2b', '#b5483a', '#e58f4e', '#f7dcb0'] },
    discs: [['Prelude No. 1', 'Prelude No. 2', 'Prelude No. 10']],
  },
  {
    directoryPath: 'Music/Folk/Fern & Field - Understory',
    title: 'Understory',
    artist: 'Fern & Field',
    year: 2020,
    style: STYLES.folk,
    artwork: { motif: 'leaves', palette: ['#f1e7c9', '#3d6b45', '#86a858', '#c9622f'] },
    hasCoverFile: true,
    discs: [['Canopy', 'Moss and Stone', 'The Long Meadow', 'Wren']],
  },
  {
    directoryPath: 'Music/Folk/Río Lento - Costa',
    title: 'Costa',
    artist: 'Río Lento',
    year: 2016,
    style: STYLES.latin,
    artwork: { motif: 'mountains', palette: ['#2d1e2f', '#e84855', '#a3324a', '#f9dc5c'] },
    discs: [['Ánimo', 'Brisa del Sur', 'Mañana Clara', 'Último Verano']],
  },
  {
    directoryPath: 'Music/Late Night Mix',
    title: 'Late Night Mix',
    artist: null,
    year: 2025,
    style: STYLES.jazz,
    artwork: { motif: 'waves', palette: ['#3d2c8d', '#8062c0', '#c996cc', '#ffe3e3'] },
    discs: [
      [
        'Mira Sol - Half Past One',
        'Juno Vale - Neon Rain',
        'Otto Brandt; Juno Vale - Empty Avenue',
        'East/West Union - Taxi Home',
        'Paper Lanterns - Porch Light',
      ],
    ],
  },
];

export const UNTAGGED_SONGS: readonly { path: string; style: Style }[] = [
  { path: 'Music/Downloads/07 - Blue Harbor - Night Train.mp3', style: STYLES.rock },
  { path: 'Music/Downloads/Juno_Vale_-_Paper_Moon_Motel.mp3', style: STYLES.latin },
  { path: 'Music/Downloads/Lo-Fi.mp3', style: STYLES.jazz },
  { path: 'Music/Rock/Blue Harbor/Blue Harbor - Harbor Lights (Live).mp3', style: STYLES.folk },
];

export const VOICE_NOTE_PATHS: readonly string[] = [
  'Music/Voice notes/Chorus idea.wav',
  'Music/Voice notes/Tune from the bus.wav',
  'Music/Voice notes/Whistled intro.wav',
];
