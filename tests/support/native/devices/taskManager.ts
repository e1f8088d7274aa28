// `tasks` holds the defined tasks, and `registered` the options of those that the system is running.
jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  const registered = new Map();
  return {
    tasks,
    registered,
    defineTask: (name, run) => void tasks.set(name, run),
    isTaskRegisteredAsync: async (name) => registered.has(name),
  };
});
