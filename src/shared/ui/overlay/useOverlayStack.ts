import { useCallback, useEffect, useLayoutEffect, useState } from 'react';

/** Time for a sheet to slide out and for iOS to remove its modal. iOS presents no other until then. */
export const DISMISSAL_DURATION_MS = 150;

export interface OverlayRequest {
  /** The ids of the enclosing overlays, followed by the overlay's own. */
  path: string[];
  isAlert: boolean;
}

/** Returns the path of the newest request whose enclosing overlays are all open. */
function getNewestPath(requests: OverlayRequest[]): string[] {
  const openIds = new Set(requests.map(({ path }) => path[path.length - 1]));
  const reachableRequests = requests.filter(({ path }) =>
    path.every(id => openIds.has(id)),
  );
  return reachableRequests.pop()?.path ?? [];
}

/**
 * Decides which overlays are presented. iOS presents one chain of nested modals
 * and ignores overlapping transitions, so the chain changes one step at a time.
 */
export function useOverlayStack() {
  const [requests, setRequests] = useState<OverlayRequest[]>([]);
  const [presentedIds, setPresentedIds] = useState<string[]>([]);
  const [isDismissing, setIsDismissing] = useState(false);
  const [closedSheetTop, setClosedSheetTop] = useState<number>();

  const requestOverlay = useCallback((request: OverlayRequest) => {
    setRequests(current => [...current, request]);
    return () =>
      setRequests(current => current.filter(other => other !== request));
  }, []);

  useLayoutEffect(() => {
    if (isDismissing) {
      return;
    }
    const targetIds = getNewestPath(requests);
    if (presentedIds.some((id, index) => id !== targetIds[index])) {
      setPresentedIds(presentedIds.slice(0, -1));
      setIsDismissing(true);
    } else if (presentedIds.length < targetIds.length) {
      setPresentedIds(targetIds.slice(0, presentedIds.length + 1));
    }
  }, [requests, presentedIds, isDismissing]);

  useEffect(() => {
    if (!isDismissing) {
      return;
    }
    const timer = setTimeout(() => {
      setIsDismissing(false);
      setClosedSheetTop(undefined);
    }, DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDismissing]);

  const sheetRequests = requests.filter(request => !request.isAlert);
  return {
    requestOverlay,
    presentedIds,
    closedSheetTop: isDismissing ? closedSheetTop : undefined,
    setClosedSheetTop,
    alertHostId: getNewestPath(sheetRequests).at(-1),
    topmostId: presentedIds.at(-1),
  };
}
