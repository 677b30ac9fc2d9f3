import { useEffect } from 'react';

import { reportPlaceView } from '../placeViews';

/** Counts the opening of a place's detail for its owner's weekly report. */
export function usePlaceViewReport(placeId: string): void {
  useEffect(() => {
    // A lost count does not concern the guardian, and their next view reports it again.
    reportPlaceView(placeId, new Date()).catch(() => {});
  }, [placeId]);
}
