export { AccountDeletedNotice } from './AccountDeletedNotice';
export { AccountGroup } from './AccountGroup';
export { SignInScreen } from './SignInScreen';
export { useSignInWhenEnded } from './useSignInWhenEnded';
