import { ConfirmHost } from './confirm';
import { Overlay, type OverlayProps } from './Overlay';
import { useWideLayout } from './useWideLayout';

/** At the bottom of a phone, centred in a wide window. Its content is mounted only while it is visible. */
export function Sheet({ visible, ...overlay }: OverlayProps & { visible: boolean }) {
  const wide = useWideLayout();
  return visible ? <Overlay {...overlay} docked={!wide} closeButton above={<ConfirmHost />} /> : null;
}
