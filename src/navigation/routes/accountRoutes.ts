import { DeleteAccountScreen } from '@/features/account/screens/DeleteAccountScreen';
import { MyPlacesScreen } from '@/features/account/screens/MyPlacesScreen';
import { MyReviewsScreen } from '@/features/account/screens/MyReviewsScreen';
import { SentInvitationsScreen } from '@/features/account/screens/SentInvitationsScreen';
import { EditNicknameScreen } from '@/features/auth/screens/EditNicknameScreen';
import { RecoveryCodeScreen } from '@/features/auth/screens/RecoveryCodeScreen';
import { SignOutScreen } from '@/features/auth/screens/SignOutScreen';
import { AttributionScreen } from '@/features/legal/screens/AttributionScreen';
import { ContactScreen } from '@/features/legal/screens/ContactScreen';

export const accountRoutes = {
  EditNickname: EditNicknameScreen,
  RecoveryCode: RecoveryCodeScreen,
  SignOut: SignOutScreen,
  DeleteAccount: DeleteAccountScreen,
  MyPlaces: { screen: MyPlacesScreen, linking: 'my-places' },
  MyReviews: { screen: MyReviewsScreen, linking: 'my-reviews' },
  SentInvitations: { screen: SentInvitationsScreen, linking: 'invitations' },
  Contact: { screen: ContactScreen, linking: 'contact' },
  Attribution: { screen: AttributionScreen, linking: 'attribution' },
};
