import * as Location from 'expo-location';
import { layerSources, PART_SIZE } from '../../src/services/map/layerSources';
import { MOST_RESULTS, searchObjects } from '../../src/services/map/objectSearch';
import { followPosition } from '../../src/services/map/ownPosition';
import { RecordIndex } from '../../src/services/sync/records';
import { statusColors } from '../../src/theme';
import { layerColors } from '../../src/theme/mapColors';

const LAYER = {
  id: 'valves',
  name: 'Valves',
  geometryType: 'point',
  schema: [
    { key: 'name', label: 'Name', type: 'text' },
    { key: 'note', label: 'Note', type: 'text' },
    { key: 'material', label: 'Material', type: 'choice', directoryId: 'materials' },
  ],
};

function recordsWith(attributeSets) {
  const records = new RecordIndex();
  attributeSets.forEach((attributes, at) => {
    const geometry = { type: 'Point', coordinates: [8, 47] };
    records.set('object', `${at}`, { id: `${at}`, layerId: LAYER.id, geometry, attributes, deleted: false });
  });
  return records;
}
const numbered = (count) =>
  recordsWith(Array.from({ length: count }, (_, n) => ({ name: `Valve ${count - n}` })));
const change = (records, id, changes) =>
  records.set('object', id, { ...records.get('object', id), ...changes });

function search(query, records) {
  const steps = searchObjects(query, [LAYER], records);
  for (let pauses = 0; ; pauses++) {
    const { done, value } = steps.next();
    if (done)
      return { pauses, total: value.total, names: value.objects.map(({ attributes }) => attributes.name) };
  }
}

describe('Jump to object', () => {
  test('finds every word in any attribute, whatever its case or accents, with names first', () => {
    const records = recordsWith([
      { name: 'Gate', note: 'Behind the café' },
      { name: 'Old café' },
      { name: 'Cafe\u0301 north' },
      { name: 'CAFÉ' },
      { name: 'Depot' },
    ]);
    expect(search(' cafe ', records).names).toEqual(['CAFÉ', 'Cafe\u0301 north', 'Old café', 'Gate']);
    expect(search('café gate', records).names).toEqual(['Gate']);
    expect(search('.*', records).names).toEqual([]);
  });

  test("follows edits, deletions and a choice's new label", () => {
    const records = recordsWith([{ name: 'A', material: 'm' }, { name: 'Iron gate' }, { name: 'C' }]);
    const label = (text) =>
      records.set('directory', 'materials', { id: 'materials', items: [{ id: 'm', label: text }] });
    label('Steel');
    expect(search('iron', records).names).toEqual(['Iron gate']);
    change(records, '1', { deleted: true });
    change(records, '2', { attributes: { name: 'Iron lid' } });
    expect(search('iron', records).names).toEqual(['Iron lid']);
    label('Cast iron');
    expect(search('iron', records).names).toEqual(['Iron lid', 'A']);
  });

  test('pauses often in a large layer, and keeps the closest matches', () => {
    const { pauses, total, names } = search('valve', numbered(5000));
    expect(pauses).toBeGreaterThan(20);
    expect(total).toBe(5000);
    expect(names).toEqual(Array.from({ length: MOST_RESULTS }, (_, n) => `Valve ${n + 1}`));
  });
});

test('a change to one object rebuilds at most one part of its layer', () => {
  const records = numbered(2 * PART_SIZE + 1);
  const parts = () =>
    layerSources(LAYER, records.childrenOf('object', LAYER.id), 'teal').map(({ data }) => data);
  function rebuiltBy(changes) {
    const before = parts();
    change(records, `${PART_SIZE + 7}`, changes);
    return parts().flatMap((data, at) => (data === before[at] ? [] : at));
  }
  expect(rebuiltBy({ attributes: { name: 'Renamed' } })).toEqual([]);
  expect(rebuiltBy({ geometry: { type: 'Point', coordinates: [9, 48] } })).toEqual([1]);
  // The server's copy of the same move.
  expect(rebuiltBy({ geometry: { type: 'Point', coordinates: [9, 48] }, version: 2 })).toEqual([]);
  expect(rebuiltBy({ deleted: true })).toEqual([1]);
  expect(parts().map(({ features }) => features.length)).toEqual([PART_SIZE, PART_SIZE - 1, 1]);
});

test('no layer has the colour of a status', () => {
  expect(
    Object.values(layerColors)
      .flat()
      .filter((color) => Object.values(statusColors).includes(color)),
  ).toEqual([]);
});

test('own position outlasts a failed fix, is dropped when stale, and comes back by itself', async () => {
  jest.useFakeTimers();
  const fixAt = (latitude) => async () => ({
    coords: { latitude, longitude: 0, accuracy: 5 },
    timestamp: Date.now(),
  });
  const { getCurrentPositionAsync: fix, getForegroundPermissionsAsync: permission } = Location;
  permission.mockResolvedValue({ granted: true });
  let position;
  async function after(seconds, answer) {
    fix.mockImplementation(answer);
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return position;
  }
  const stop = followPosition((place) => (position = place));

  expect(await after(1, fixAt(1))).toEqual({ lat: 1, lng: 0 });
  expect(await after(30, () => Promise.reject(new Error('No signal')))).toEqual({ lat: 1, lng: 0 });
  expect(await after(90, () => new Promise(() => {}))).toBeNull();
  expect(await after(30, fixAt(2))).toEqual({ lat: 2, lng: 0 });
  stop();
  expect(await after(60, fixAt(3))).toEqual({ lat: 2, lng: 0 });
  expect(fix).not.toHaveBeenCalledWith(expect.not.objectContaining({ mayShowUserSettingsDialog: false }));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  jest.useRealTimers();
});
