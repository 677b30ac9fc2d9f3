import { fakeApi } from '@tests/fakeApi';

import { reportPlaceView } from './placeViews';

const ROUTE = '/places/{place_id}/views';
const MORNING = new Date('2027-01-13T08:00+09:00');

function listReportedIds(): (string | undefined)[] {
  return fakeApi.getRequests('post', ROUTE).map(({ pathParams }) => pathParams.place_id);
}

beforeEach(() => fakeApi.on('post', ROUTE, null));

test('reports each place once a day', async () => {
  await reportPlaceView('a', MORNING);
  await reportPlaceView('b', MORNING);
  await reportPlaceView('a', new Date('2027-01-13T23:59+09:00'));

  expect(listReportedIds()).toEqual(['a', 'b']);
});

test('reports a place again after midnight in Seoul', async () => {
  await reportPlaceView('a', MORNING);
  await reportPlaceView('a', new Date('2027-01-14T00:01+09:00'));

  expect(listReportedIds()).toEqual(['a', 'a']);
});

test('repeats a failed report on the next view', async () => {
  fakeApi.fail('post', ROUTE, 503, 'service_unavailable');
  await expect(reportPlaceView('a', MORNING)).rejects.toThrow();
  fakeApi.on('post', ROUTE, null);

  await reportPlaceView('a', MORNING);

  expect(listReportedIds()).toEqual(['a', 'a']);
});
