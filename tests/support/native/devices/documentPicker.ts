// `offer(name, text)` is the file that the person picks next.
jest.mock('expo-document-picker', () => {
  const picks = [];
  return {
    offer(name, text) {
      const uri = `file:///cache/DocumentPicker/${name}`;
      const bytes = Buffer.from(text);
      require('expo-file-system').files.set(uri, bytes);
      picks.push({ name, uri, size: bytes.length });
    },
    getDocumentAsync: async () =>
      picks.length > 0 ? { canceled: false, assets: [picks.shift()] } : { canceled: true, assets: null },
  };
});
