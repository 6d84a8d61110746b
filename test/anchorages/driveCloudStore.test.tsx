import { createDriveCloudStore } from '@/adapters/cloud/createDriveCloudStore';

/** Runs the real library against a stand-in for Drive's HTTP API that holds one file. */
function createDrive({ token = 'token', fileText = null, status = 200 } = {}) {
  const drive = { fileText, clearedTokens: [] };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, { method, body }) => {
    if (method === 'PATCH') drive.fileText = body;
    const files = drive.fileText === null ? [] : [{ id: 'file' }];
    return {
      ok: status === 200,
      status,
      json: async () => ({ files }),
      text: async () => drive.fileText,
    };
  });
  const store = createDriveCloudStore({
    getAccessToken: async () => token,
    clearAccessToken: async (cleared) => void drive.clearedTokens.push(cleared),
  });
  return { drive, store };
}

const EMPTY_FILE = '{"version":1,"entries":{}}';

// The library never clears the timeout of its last request.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a written item is read back', async () => {
  const { store } = createDrive({ fileText: EMPTY_FILE });
  await store.writeItem('key', 'value');
  expect(await store.readItems()).toEqual({ status: 'read', items: { key: 'value' } });
});

test('a file that another device creates later is found', async () => {
  const { drive, store } = createDrive();
  await store.readItems();
  drive.fileText = '{"version":1,"entries":{"key":{"v":"value","t":1}}}';
  expect((await store.readItems()).items).toEqual({ key: 'value' });
});

test('without consent there is no account', async () => {
  expect(await createDrive({ token: null }).store.readItems()).toEqual({ status: 'noAccount' });
});

test('a corrupt file is unreadable', async () => {
  expect(await createDrive({ fileText: '{' }).store.readItems()).toEqual({ status: 'unreadable' });
});

test('a value over 1 MB exceeds the quota', async () => {
  const { store } = createDrive({ fileText: EMPTY_FILE });
  expect(await store.writeItem('key', 'x'.repeat(1024 * 1024))).toBe('quotaExceeded');
});

test('a refused token is cleared', async () => {
  const { drive, store } = createDrive({ status: 401 });
  await expect(store.readItems()).rejects.toThrow();
  expect(drive.clearedTokens).toEqual(['token']);
});
