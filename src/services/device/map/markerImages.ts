import { markerSizes } from '@/constants';

const { regular, selected, cluster } = markerSizes;

/** Static images, because Android redraws a marker made of views continuously. */
export const markerImages = {
  cafe: { source: require('../../../../assets/markers/cafe.png'), size: regular },
  cafe_selected: {
    source: require('../../../../assets/markers/cafe_selected.png'),
    size: selected,
  },
  cafe_approximate: {
    source: require('../../../../assets/markers/cafe_approximate.png'),
    size: regular,
  },
  restaurant: { source: require('../../../../assets/markers/restaurant.png'), size: regular },
  restaurant_selected: {
    source: require('../../../../assets/markers/restaurant_selected.png'),
    size: selected,
  },
  restaurant_approximate: {
    source: require('../../../../assets/markers/restaurant_approximate.png'),
    size: regular,
  },
  lodging: { source: require('../../../../assets/markers/lodging.png'), size: regular },
  lodging_selected: {
    source: require('../../../../assets/markers/lodging_selected.png'),
    size: selected,
  },
  lodging_approximate: {
    source: require('../../../../assets/markers/lodging_approximate.png'),
    size: regular,
  },
  park: { source: require('../../../../assets/markers/park.png'), size: regular },
  park_selected: {
    source: require('../../../../assets/markers/park_selected.png'),
    size: selected,
  },
  park_approximate: {
    source: require('../../../../assets/markers/park_approximate.png'),
    size: regular,
  },
  pharmacy: { source: require('../../../../assets/markers/pharmacy.png'), size: regular },
  pharmacy_selected: {
    source: require('../../../../assets/markers/pharmacy_selected.png'),
    size: selected,
  },
  pharmacy_approximate: {
    source: require('../../../../assets/markers/pharmacy_approximate.png'),
    size: regular,
  },
  hospital: { source: require('../../../../assets/markers/hospital.png'), size: regular },
  hospital_selected: {
    source: require('../../../../assets/markers/hospital_selected.png'),
    size: selected,
  },
  hospital_approximate: {
    source: require('../../../../assets/markers/hospital_approximate.png'),
    size: regular,
  },
  cluster_2: { source: require('../../../../assets/markers/cluster_2.png'), size: cluster },
  cluster_3: { source: require('../../../../assets/markers/cluster_3.png'), size: cluster },
  cluster_4: { source: require('../../../../assets/markers/cluster_4.png'), size: cluster },
  cluster_5: { source: require('../../../../assets/markers/cluster_5.png'), size: cluster },
  cluster_6: { source: require('../../../../assets/markers/cluster_6.png'), size: cluster },
  cluster_7: { source: require('../../../../assets/markers/cluster_7.png'), size: cluster },
  cluster_8: { source: require('../../../../assets/markers/cluster_8.png'), size: cluster },
  cluster_9: { source: require('../../../../assets/markers/cluster_9.png'), size: cluster },
  cluster_10: { source: require('../../../../assets/markers/cluster_10.png'), size: cluster },
  cluster_20: { source: require('../../../../assets/markers/cluster_20.png'), size: cluster },
  cluster_30: { source: require('../../../../assets/markers/cluster_30.png'), size: cluster },
  cluster_50: { source: require('../../../../assets/markers/cluster_50.png'), size: cluster },
  cluster_100: { source: require('../../../../assets/markers/cluster_100.png'), size: cluster },
  cluster_200: { source: require('../../../../assets/markers/cluster_200.png'), size: cluster },
  cluster_500: { source: require('../../../../assets/markers/cluster_500.png'), size: cluster },
  cluster_1000: { source: require('../../../../assets/markers/cluster_1000.png'), size: cluster },
  walk_pin: { source: require('../../../../assets/markers/walk_pin.png'), size: regular },
  lost_dog: { source: require('../../../../assets/markers/lost_dog.png'), size: selected },
  sighting: { source: require('../../../../assets/markers/sighting.png'), size: regular },
  point: { source: require('../../../../assets/markers/point.png'), size: selected },
} satisfies Record<string, { source: number; size: number }>;

export type MarkerImageName = keyof typeof markerImages;
