import { screen } from '@testing-library/react-native';

import { buildPlaceDetail } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';

import { PlaceHours } from './PlaceHours';

test("a place cached on an earlier day does not present that day's hours as today's", async () => {
  const dayHours = { open: '11:00', close: '21:00' };
  const place = buildPlaceDetail({ hours: { mon: dayHours }, todayHours: dayHours });
  const yesterday = new Date(Date.now() - 24 * 60 * 60_000);

  await renderComponent(<PlaceHours place={place} fetchedAt={yesterday} />);

  expect(screen.getByText('Opening hours')).toBeOnTheScreen();
  expect(screen.queryByText(/^Today/)).toBeNull();
});
