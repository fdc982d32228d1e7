import { OverlayContext, useUiContext } from './OverlayContext';

/** Renders the confirmation and the toast when `overlayId` is topmost. The root has no id. */
export function OverlayOutlet({ overlayId }: { overlayId?: string }) {
  const { alert, alertHostId, toast, toastHostId } =
    useUiContext(OverlayContext);
  return (
    <>
      {overlayId === alertHostId && alert}
      {overlayId === toastHostId && toast}
    </>
  );
}
