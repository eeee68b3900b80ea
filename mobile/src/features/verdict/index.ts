export { categoryIcons, severityTones, verdictLooks } from './looks';
export { RetailerChip } from './RetailerChip';
export { useVerdictText } from './strings';
export { summaryIn } from './summaries';
