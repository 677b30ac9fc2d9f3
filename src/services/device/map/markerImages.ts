import { markerSizes } from '@/constants';

const { regular, selected } = markerSizes;

/** Static images, which markers share. Android draws a bitmap for each marker made of views. */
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
  walk_pin: { source: require('../../../../assets/markers/walk_pin.png'), size: regular },
  lost_dog: { source: require('../../../../assets/markers/lost_dog.png'), size: selected },
  sighting: { source: require('../../../../assets/markers/sighting.png'), size: regular },
  point: { source: require('../../../../assets/markers/point.png'), size: selected },
} satisfies Record<string, { source: number; size: number }>;

export type MarkerImageName = keyof typeof markerImages;
