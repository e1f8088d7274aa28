import { ConfirmHost } from './confirm';
import { Overlay, type OverlayProps } from './Overlay';

/** Centred. Its content is mounted only while it is visible. */
export function Dialog({ visible, ...overlay }: OverlayProps & { visible: boolean }) {
  return visible ? <Overlay {...overlay} closeButton={!overlay.actions} above={<ConfirmHost />} /> : null;
}
