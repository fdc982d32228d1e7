import { ClosingSheet } from './ClosingSheet';
import { OverlayContext, useUiContext } from './OverlayContext';

/** Renders the confirmation, a closing sheet and the toast when `overlayId` is topmost. The root has no id. */
export function OverlayOutlet({ overlayId }: { overlayId?: string }) {
  const { alert, alertHostId, toast, topmostId, closedSheetTop } =
    useUiContext(OverlayContext);
  const isTopmost = overlayId === topmostId;
  return (
    <>
      {overlayId === alertHostId && alert}
      {isTopmost && closedSheetTop !== undefined && (
        <ClosingSheet top={closedSheetTop} />
      )}
      {isTopmost && toast}
    </>
  );
}
