export async function wipeMedia(): Promise<void> {}
