import documents from '../../../server/sallang/legal/documents/en.json';
import type { legal as source } from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof source> = {
  ...documents,
  contact: {
    title: 'Contact',
    heading: 'How can we help?',
    description:
      "Write to us about a problem, a moderator's decision, or the data we hold about you.",
    operator: 'Operated by {{name}}',
    write: 'Write an email',
    subject: 'Sallang enquiry',
    noMailApp: 'No mail app found, so the address was copied',
    noAddress: "The operator hasn't published a contact address yet.",
    warning:
      'Include your nickname, but never your recovery code. We will not ask for it by email.',
    loadFailed: "Couldn't load the contact address",
  },
  attribution: {
    title: 'Data sources',
    summary:
      'Sallang is built on these sources. We merge and correct them, so details may differ from the originals.',
    sources: {
      mfds: { name: 'Official restaurant list', credit: 'Ministry of Food and Drug Safety' },
      kcisa: {
        name: 'Pet-friendly facilities',
        credit: 'Korea Culture Information Service Agency',
      },
      permits: { name: 'Restaurant locations', credit: 'Ministry of the Interior and Safety' },
      regions: {
        name: 'Neighbourhood boundaries',
        credit: 'Statistics Korea SGIS through vuski/admdongkor (CC BY 4.0), GIS Developer',
      },
      stations: { name: 'Railway stations', credit: 'Korea National Railway (KOGL Type 1)' },
      openStreetMap: {
        name: 'Offline map and stations',
        credit: '© OpenStreetMap contributors (ODbL)',
      },
      kma: {
        name: 'Observations and forecasts',
        credit: 'Korea Meteorological Administration (KOGL Type 1)',
      },
      openMeteo: {
        name: 'Other forecasts and air quality',
        credit: 'ECMWF, NOAA GFS, DWD ICON, JMA and CAMS through Open-Meteo.com (CC BY 4.0)',
      },
      font: { name: 'Typeface', credit: 'Noto Sans KR (SIL Open Font License 1.1)' },
    },
  },
};
