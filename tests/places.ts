import type { PlaceDetail, PlaceSummary } from '@/features/places/types';

import { SEONGSU } from './fakeDeviceServices';

const NO_SIZE_POLICY = { status: 'unknown', reason: 'no_size_policy' } as const;

/** An admission table with the same `status` for every size. */
export function buildAdmissionTable(status: 'allowed' | 'not_allowed'): PlaceSummary['admission'] {
  const admission = { status, reason: 'size_policy' } as const;
  return { small: admission, medium: admission, large: admission };
}

export function buildPlaceSummary(overrides: Partial<PlaceSummary> = {}): PlaceSummary {
  return {
    id: 'place-1',
    name: 'Maru',
    category: 'cafe',
    ...SEONGSU,
    locationPrecision: 'exact',
    address: '서울 성동구 서울숲길 00',
    regionLabel: '서울 성동구',
    source: 'official',
    status: 'active',
    sourceBadge: 'official',
    isOwnerVerified: false,
    rating: null,
    reviewCount: 0,
    businessStatus: 'open',
    nextStatusChange: null,
    isOpenAllDay: false,
    allowsSmall: null,
    allowsMedium: null,
    allowsLarge: null,
    indoor: null,
    leashRequired: null,
    weightLimit: null,
    conditionsFromReviews: [],
    admission: { small: NO_SIZE_POLICY, medium: NO_SIZE_POLICY, large: NO_SIZE_POLICY },
    petPolicy: null,
    ...overrides,
  };
}

export function buildPlaceDetail(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...buildPlaceSummary(),
    region1: '서울특별시',
    region2: '성동구',
    region3: '성수동',
    phone: null,
    parking: 'unknown',
    photoUrls: [],
    admissionPolicy: {},
    hours: null,
    holidayHours: null,
    closureRules: [],
    hoursText: null,
    todayHours: 'unknown',
    isPublicHoliday: false,
    checkInTime: null,
    checkOutTime: null,
    statusChanges: [],
    sourceDate: null,
    lastConfirmedAt: null,
    confirmationCount: 0,
    isSaved: false,
    isCreator: false,
    isOwner: false,
    ownReviewId: null,
    ownConfirmedAt: null,
    medicinePrices: [],
    ...overrides,
  };
}
