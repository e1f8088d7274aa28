import { seedCrew } from './crew';
import { startStandIn } from './standIn';

/** Gives each Jest test in the file a fresh `server` and the people of `seedCrew`, on the returned object. */
export function testWorld(options) {
  const world = {};
  beforeEach(async () => {
    world.server = await startStandIn(options);
    Object.assign(world, await seedCrew(world.server));
  });
  afterEach(() => world.server.close());
  return world;
}
