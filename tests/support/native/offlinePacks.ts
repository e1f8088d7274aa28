// The library's own OfflineManager, over a stand-in for its native module that downloads nothing.
const LIBRARY = '../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline';

/** Packs by id. A test moves a download on by changing its `status`. */
export const nativePacks = new Map();

export const nativeModule = {
  async createPack(options) {
    const id = `pack-${require('node:crypto').randomUUID()}`;
    const status = { state: 'active', percentage: 0, completedResourceCount: 0, completedResourceSize: 0 };
    nativePacks.set(id, { ...options, id, status });
    return nativePacks.get(id);
  },
  getPacks: async () => [...nativePacks.values()],
  getPackStatus: async (id) => (nativePacks.has(id) ? { id, ...nativePacks.get(id).status } : null),
  pausePackDownload: async (id) => move(id, 'inactive'),
  resumePackDownload: async (id) => move(id, 'active'),
  deletePack: async (id) => void nativePacks.delete(id),
  setPackObserver: async (id) => nativePacks.has(id),
  clearAmbientCache: jest.fn(async () => {}),
  resetDatabase: jest.fn(async () => nativePacks.clear()),
  onProgress: () => ({ remove() {} }),
  onError: () => ({ remove() {} }),
};

function move(id, state) {
  if (!nativePacks.has(id)) throw new Error('Unknown offline region');
  const { status } = nativePacks.get(id);
  if (status.state !== 'complete') status.state = state;
}

jest.doMock(`${LIBRARY}/NativeOfflineModule`, () => ({ __esModule: true, default: nativeModule }));

export const { OfflineManager } = require(`${LIBRARY}/OfflineManager`);
