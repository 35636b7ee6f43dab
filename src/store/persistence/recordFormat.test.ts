import { createMemoryStorage } from '../../../test/fakes/storage';
import storedRecords from '../../../test/vectors/stored-records-v1.json';
import { FEATURES } from '../features';
import { RecordStorage } from './RecordStorage';

// The vector is what release 1.0.0 stores. Users have such records, so it must never be edited.
test.each(Object.entries(storedRecords))(
  'a version 1 record at %s opens whole',
  async (key, record) => {
    const storage = createMemoryStorage(
      new Map([[key, JSON.stringify(record)]]),
    );
    const slices = FEATURES.flatMap(feature => feature.persistedSlices ?? []);

    const state = await new RecordStorage(
      storage,
      slices,
      () => {},
    ).loadState();

    const [sliceName, id] = key.split('/');
    expect(id ? state[sliceName][id] : state[sliceName]).toMatchObject(
      record.data,
    );
  },
);
