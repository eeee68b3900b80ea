export { ManageButton } from './ManageButton';
export { PaywallScreen } from './PaywallScreen';
export { SubscriptionGroup } from './SubscriptionGroup';
export { usePurchaseSync } from './usePurchaseSync';
