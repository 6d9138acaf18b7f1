import browse from './en/browse.json';
import player from './en/player.json';
import playlists from './en/playlists.json';
import shell from './en/shell.json';

export const ENGLISH_STRINGS = { ...shell, ...browse, ...playlists, ...player };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}
