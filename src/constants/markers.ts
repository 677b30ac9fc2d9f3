// scripts/generateImages.mjs renders assets/markers from these values. Run it after a change.

export const categoryIcons = {
  cafe: 'cafe',
  // Ionicons' crossed cutlery reads as a no-entry sign on a red marker.
  restaurant: 'silverware-fork-knife',
  lodging: 'bed',
  park: 'leaf',
  pharmacy: 'medical',
  hospital: 'medkit',
} as const;

/** The side of each square marker, in points. */
export const markerSizes = { regular: 36, selected: 54, cluster: 44 } as const;
