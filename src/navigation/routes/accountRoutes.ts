import { EditNicknameScreen } from '@/features/auth/screens/EditNicknameScreen';
import { RecoveryCodeScreen } from '@/features/auth/screens/RecoveryCodeScreen';
import { SignOutScreen } from '@/features/auth/screens/SignOutScreen';

export const accountRoutes = {
  EditNickname: EditNicknameScreen,
  RecoveryCode: RecoveryCodeScreen,
  SignOut: SignOutScreen,
};
