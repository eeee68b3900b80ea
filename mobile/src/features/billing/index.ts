export { ManageButton } from './ManageButton';
export { PaywallScreen } from './PaywallScreen';
export { SubscriptionGroup } from './SubscriptionGroup';
export { useStoreNews } from './useStoreNews';
