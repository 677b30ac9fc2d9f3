// scripts/generateImages.mjs renders assets/markers from these values. Run it after a change.

export const categoryIcons = {
  cafe: 'cafe',
  restaurant: 'restaurant',
  lodging: 'bed',
  park: 'leaf',
  pharmacy: 'medical',
  hospital: 'medkit',
} as const;

/** The side of each square marker image, in points. */
export const markerSizes = { regular: 36, selected: 54, cluster: 48 } as const;

/** A cluster shows the largest threshold that its count reaches: "7", "20+", "1k+". */
export const clusterThresholds = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 30, 50, 100, 200, 500, 1000,
] as const;
