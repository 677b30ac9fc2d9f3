import { PhotoCardScreen } from '@/features/photoCards/screens/PhotoCardScreen';
import { PhotoCardsScreen } from '@/features/photoCards/screens/PhotoCardsScreen';

export const photoCardRoutes = {
  PhotoCards: { screen: PhotoCardsScreen, linking: 'photo-cards' },
  PhotoCard: { screen: PhotoCardScreen, linking: 'photo-cards/:dogId/:placeId' },
};
