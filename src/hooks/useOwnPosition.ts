import { useFocusEffect } from '@react-navigation/native';
import * as Location from 'expo-location';
import { useCallback, useState } from 'react';
import type { LatLng } from '../../domain';

const REFRESH_MS = 15_000;
const GIVE_UP_MS = 20_000;
// `maximumAge` is for browsers, which would otherwise repeat their first fix.
const FIX = { accuracy: Location.Accuracy.High, maximumAge: 5000 };

async function readPosition(permission: Promise<{ granted: boolean }>): Promise<LatLng | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await permission).granted) return null;
    const tooLate = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), GIVE_UP_MS)));
    const fix = await Promise.race([Location.getCurrentPositionAsync(FIX), tooLate]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** The device's position while the screen shows. Only `locate` asks for permission. */
export function useOwnPosition() {
  const [position, setPosition] = useState<LatLng | null>(null);

  useFocusEffect(
    useCallback(() => {
      let showing = true;
      let timer: ReturnType<typeof setTimeout> | undefined;
      async function refresh() {
        const found = await readPosition(Location.getForegroundPermissionsAsync());
        if (!showing) return;
        setPosition(found);
        // Without a fix, trying again could bring up Android's "turn on location" dialog over and over.
        if (found) timer = setTimeout(refresh, REFRESH_MS);
      }
      void refresh();
      return () => {
        showing = false;
        clearTimeout(timer);
      };
    }, []),
  );

  async function locate() {
    const found = await readPosition(Location.requestForegroundPermissionsAsync());
    setPosition(found);
    return found;
  }
  return { position, locate };
}
