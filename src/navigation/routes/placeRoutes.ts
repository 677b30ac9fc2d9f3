import { PlaceListScreen } from '@/features/map/screens/PlaceListScreen';
import { PlaceDetailScreen } from '@/features/places/screens/PlaceDetailScreen';
import { SavedPlacesScreen } from '@/features/places/screens/SavedPlacesScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';

export const placeRoutes = {
  PlaceDetail: { screen: PlaceDetailScreen, linking: 'places/:placeId' },
  PlaceList: PlaceListScreen,
  SavedPlaces: { screen: SavedPlacesScreen, linking: 'saved-places' },
  Search: SearchScreen,
};
