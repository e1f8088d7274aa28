/** Keeps copies of the app that share one storage from writing to it while the sign-in changes. */
export interface Tabs {
  /** Waits for any change under way, and holds off the next until the returned function is called. */
  hold(): Promise<() => void>;
  /** Asks the other copies to let go, and runs `work` once they have. They are told `notice`. */
  alone(work: () => Promise<void>, notice?: string): Promise<void>;
  /** Hears another copy ask. Returns the way to stop. */
  watch(onAsked: (notice?: string) => void): () => void;
}

const nothing = () => undefined;

/** A phone runs one copy of the app. */
export const tabs: Tabs = { hold: async () => nothing, alone: (work) => work(), watch: () => nothing };
