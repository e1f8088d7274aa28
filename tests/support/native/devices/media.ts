// Files live in `files`, by address.
jest.mock('expo-file-system', () => {
  const files = new Map();
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
  class Directory {
    constructor(...parts) {
      this.uri = join(parts);
      this.exists = true;
    }
    create() {}
    list() {
      return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
    }
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
    }
  }
  class File {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get lastModified() {
      return files.get(this.uri)?.modifiedAt ?? Date.now();
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      // A test may give a small buffer a large `size`.
      return files.get(this.uri)?.size ?? files.get(this.uri)?.length ?? 0;
    }
    async move(target) {
      if (!this.exists || target.exists) throw new Error('The file cannot be moved there.');
      files.set(target.uri, files.get(this.uri));
      this.delete();
    }
    delete() {
      files.delete(this.uri);
    }
  }
  return { files, File, Directory, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

jest.mock('expo-image-picker', () => ({
  UIImagePickerControllerQualityType: { Medium: 1 },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const context = {
        resize: () => context,
        release() {},
        renderAsync: async () => ({
          width: 4000,
          height: 3000,
          release() {},
          saveAsync: async () => ({ uri }),
        }),
      };
      return context;
    },
  },
}));

jest.mock('expo-image', () => {
  const Image = (props) => require('react').createElement('ExpoImage', props);
  return { Image: Object.assign(Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }) };
});

jest.mock('expo-video', () => {
  function playerOf(source) {
    const listeners = {};
    return {
      source,
      addListener: (event, listener) => ((listeners[event] = listener), { remove() {} }),
      pause() {},
      // A test may give a buffer its `seconds`.
      replaceAsync: async (uri) =>
        listeners.sourceLoad?.({ duration: require('expo-file-system').files.get(uri)?.seconds ?? 0 }),
      generateThumbnailsAsync: async () => [],
      release() {},
    };
  }
  const useVideoPlayer = (source) => require('react').useMemo(() => playerOf(source), [source]);
  return { VideoView: 'VideoView', useVideoPlayer, createVideoPlayer: jest.fn(playerOf) };
});
