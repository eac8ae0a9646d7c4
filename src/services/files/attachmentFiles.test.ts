import { createAttachment } from '../../../test/support/inquiryFactories';
import { createTestServices } from '../../../test/support/testServices';
import { MAX_CACHE_BYTES, MAX_CACHED_FILE_COUNT } from './attachmentCache';
import { downloadAttachment } from './attachmentFiles';

/** Opens the attachments in order, and returns the ids of those that remain on the device. */
async function openAttachments(ids: string[], sizeBytes: number) {
  const { services, adapters } = await createTestServices();
  for (const id of ids) {
    await downloadAttachment(services, createAttachment({ id, sizeBytes }), 'original');
  }
  return [...adapters.fileStore.files.keys()].map((path) => path.split('/')[1]);
}

test('deletes the least recently used file beyond the size limit', async () => {
  expect(await openAttachments(['a', 'b', 'a', 'c'], MAX_CACHE_BYTES / 2)).toEqual(['a', 'c']);
});

test('deletes the least recently used file beyond the count limit', async () => {
  const ids = Array.from({ length: MAX_CACHED_FILE_COUNT + 1 }, (_, index) => `id-${index}`);

  expect(await openAttachments(ids, 1)).toEqual(ids.slice(1));
});
