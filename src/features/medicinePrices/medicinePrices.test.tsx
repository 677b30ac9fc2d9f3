import { screen, waitFor } from '@testing-library/react-native';

import { servePlace } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderComponent, renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { MedicinePriceSection } from './components/MedicinePriceSection';
import type { MedicinePrice, PriceGroup } from './queries';
import { MedicinePriceEditorScreen } from './screens/MedicinePriceEditorScreen';
import { MedicinePricesScreen } from './screens/MedicinePricesScreen';

const params = { placeId: 'place-1', medicine: 'Heartgard', weightBand: '10–20' } as const;
const group: PriceGroup = {
  ...params,
  median: 48_000,
  n: 3,
  medianUnitPrice: 9_000,
  prescriptionCount: 0,
};
const price: MedicinePrice = {
  ...params,
  id: 'price-1',
  quantity: 6,
  priceKrw: 48_000,
  prescription: true,
  isAuthor: false,
  createdAt: '2027-01-05T03:00:00Z',
};

beforeEach(() => {
  servePlace({ category: 'pharmacy', medicinePrices: [group] });
  fakeApi.on('post', '/medicine-prices', price);
  fakeApi.on('get', '/places/{place_id}/medicine-prices', { items: [price], nextCursor: null });
});

describe('the place detail', () => {
  test('leads with the median per unit', async () => {
    const place = servePlace({ category: 'pharmacy', medicinePrices: [group] });
    await renderComponent(<MedicinePriceSection place={place} />);

    expect(screen.getByText('₩9,000 per unit')).toBeOnTheScreen();
    expect(screen.getByText('10–20 kg · 3 prices · median paid ₩48,000')).toBeOnTheScreen();
  });

  test('has no prices for a café', async () => {
    await renderComponent(<MedicinePriceSection place={servePlace()} />);

    expect(screen.queryByText('Medicine prices')).toBeNull();
  });
});

describe('the editor', () => {
  test('sends a typed price as a number', async () => {
    const { isClosed } = await renderScreen(MedicinePriceEditorScreen, { params });
    await pressControl('No', 'radio');
    await enterText('Total price', '15,000원');

    await pressControl('Save');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(fakeApi.getRequests('post', '/medicine-prices')[0]?.body).toMatchObject({
      ...params,
      quantity: 1,
      priceKrw: 15_000,
    });
  });

  test('names the limits for a price of 50', async () => {
    await renderScreen(MedicinePriceEditorScreen, { params });
    await enterText('Total price', '50');

    await pressControl('Save');

    expect(await screen.findByText('Enter a price from ₩100 to ₩2,000,000')).toBeOnTheScreen();
  });

  test('shows the price per unit while typing', async () => {
    await renderScreen(MedicinePriceEditorScreen, { params });

    await enterText('Quantity', '6');
    await enterText('Total price', '48000');

    expect(screen.getByText('₩8,000 per unit')).toBeOnTheScreen();
  });

  test('completes the name from a suggestion', async () => {
    fakeApi.on('get', '/medicines', { items: ['NexGard'] });
    await renderScreen(MedicinePriceEditorScreen, { params: { placeId: params.placeId } });

    await enterText('Medicine name', 'nex');
    await pressControl('NexGard');

    expect(screen.getByLabelText('Medicine name')).toHaveDisplayValue('NexGard');
  });
});

describe('the price list', () => {
  test('dates each price', async () => {
    await renderScreen(MedicinePricesScreen, { params });

    expect(await screen.findByText('₩48,000 for 6')).toBeOnTheScreen();
    expect(screen.getByText(/Prescription needed · Jan 5, 2027/)).toBeOnTheScreen();
  });

  test('ranks this pharmacy among its neighbours', async () => {
    const neighbor = { placeId: 'place-2', placeName: 'Kong', distanceMeters: 320, priceCount: 1 };
    fakeApi.on('get', '/places/{place_id}/medicine-prices/nearby', {
      radiusMeters: 3000,
      items: [{ ...neighbor, medianUnitPrice: 8_000 }],
    });
    await renderScreen(MedicinePricesScreen, { params });

    const [firstRow, secondRow] = await screen.findAllByTestId('pharmacy-price');

    expect(firstRow).toHaveTextContent(/Kong.*Lowest.*₩8,000.*320m/);
    expect(secondRow).toHaveTextContent(/₩9,000.*This pharmacy/);
  });

  test("offers no deletion of another user's price", async () => {
    await renderScreen(MedicinePricesScreen, { params });
    await screen.findByText('₩48,000 for 6');

    expect(screen.queryByRole('button', { name: 'Delete my price' })).toBeNull();
  });
});
