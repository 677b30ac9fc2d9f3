import { ClaimShopScreen } from '@/features/owner/screens/ClaimShopScreen';
import { EditShopScreen } from '@/features/owner/screens/EditShopScreen';
import { RegisterShopScreen } from '@/features/owner/screens/RegisterShopScreen';
import { ReplyEditorScreen } from '@/features/owner/screens/ReplyEditorScreen';
import { ShopReviewsScreen } from '@/features/owner/screens/ShopReviewsScreen';
import { ShopScreen } from '@/features/owner/screens/ShopScreen';
import { ShopsScreen } from '@/features/owner/screens/ShopsScreen';

export const ownerRoutes = {
  ClaimShop: ClaimShopScreen,
  EditShop: EditShopScreen,
  RegisterShop: RegisterShopScreen,
  ReplyEditor: ReplyEditorScreen,
  Shop: { screen: ShopScreen, linking: 'shops/:placeId' },
  ShopReviews: { screen: ShopReviewsScreen, linking: 'shops/:placeId/reviews' },
  Shops: { screen: ShopsScreen, linking: 'shops' },
};
