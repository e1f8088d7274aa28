jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return {
    tasks,
    defineTask: (name, run) => void tasks.set(name, run),
    isTaskRegisteredAsync: async () => false,
  };
});
