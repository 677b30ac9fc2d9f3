import { DogDetailScreen } from '@/features/dogs/screens/DogDetailScreen';
import { DogEditorScreen } from '@/features/dogs/screens/DogEditorScreen';
import { DogsScreen } from '@/features/dogs/screens/DogsScreen';
import { JoinCareTeamScreen } from '@/features/dogs/screens/JoinCareTeamScreen';
import { HomeAreaScreen } from '@/features/homeArea/screens/HomeAreaScreen';

export const dogRoutes = {
  Dogs: { screen: DogsScreen, linking: 'dogs' },
  DogDetail: { screen: DogDetailScreen, linking: 'dogs/:dogId' },
  DogEditor: DogEditorScreen,
  JoinCareTeam: { screen: JoinCareTeamScreen, linking: 'join/:code?' },
  HomeArea: { screen: HomeAreaScreen, linking: 'home-area' },
};
