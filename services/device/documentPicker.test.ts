import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { expect, test, vi } from 'vitest';

import { createDeviceStorage } from '@/test/support/fakeExpoFileSystem';

import { createDocumentPicker } from './documentPicker';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-file-system', () => import('@/test/support/fakeExpoFileSystem'));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

const { pickDocument, shareDocument } = createDocumentPicker();

test('reads a document whose provider reports no size', async () => {
  const { getUri } = createDeviceStorage({ '42': 'a.mp3' });
  const asset = { uri: getUri('42'), name: 'Drive.m3u', size: null };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const document = await pickDocument();
  expect(document).toMatchObject({ fileName: 'Drive.m3u', sizeBytes: 5 });
  expect(Buffer.from(await document.readBytes()).toString()).toBe('a.mp3');
});

test('resolves to null on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});

test('shares a cache file whose name is neither a path nor URI syntax', async () => {
  const { getUri, readFiles } = createDeviceStorage();
  const mimeType = 'audio/x-mpegurl';
  await shareDocument({ fileName: '../#1 [50%].m3u8', mimeType, text: 'é.mp3' });
  expect(readFiles('Caches')).toEqual({ 'exports/.._#1 [50%].m3u8': 'é.mp3' });
  expect(shareAsync).toHaveBeenCalledWith(getUri('Caches/exports/.._#1 [50%].m3u8'), { mimeType });
});
