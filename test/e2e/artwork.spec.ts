import { getRow, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';

test('shares one stored image between tracks, and replaces an undecodable cover', async ({
  page,
  music,
  app,
}) => {
  await music.writeTracks({
    'Music/Rock/One.mp3': { hasArtwork: true },
    'Music/Rock/Two.mp3': { hasArtwork: true },
    'Music/Jazz/Three.mp3': {},
  });
  await music.writeFile('Music/Jazz/cover.jpg', 'not an image');
  await app.openScanned();
  const getImage = (title) => getRow(page, title).locator('img');

  await Promise.all([page.waitForResponse(/cover\.jpg/), openTab(page, 'Tracks')]);

  await expect(getImage('One')).toHaveJSProperty('naturalWidth', 300);
  await expect(getImage('Two')).toHaveAttribute('src', await getImage('One').getAttribute('src'));
  await expect(getImage('Three')).toHaveCount(0);
});
