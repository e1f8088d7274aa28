import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LatLng } from '../../domain';
import { findPosition, followPosition } from '../services/map/ownPosition';

/** The device's position while the screen shows. Only `locate` asks for permission. */
export function useOwnPosition() {
  const [position, setPosition] = useState<LatLng | null>(null);
  useFocusEffect(useCallback(() => followPosition(setPosition), []));

  async function locate() {
    const found = await findPosition();
    if (found) setPosition(found);
    return found;
  }
  return { position, locate };
}
