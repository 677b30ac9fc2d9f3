import { useEffect } from 'react';

import { reportPlaceView } from '../placeViews';

/** Counts the opening of a place's detail for its owner's weekly report. */
export function usePlaceViewReport(placeId: string): void {
  useEffect(() => {
    // The user cannot act on a failure, and their next view repeats the request.
    reportPlaceView(placeId, new Date()).catch(() => {});
  }, [placeId]);
}
