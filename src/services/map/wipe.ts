export async function wipeMapData(): Promise<void> {}
