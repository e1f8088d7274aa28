import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not expo-crypto's `randomUUID`, which browsers withhold on plain HTTP. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
