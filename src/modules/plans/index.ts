export { PlanCard } from './components/PlanCard';
export { PlanSheet } from './components/PlanSheet';
export { PlanStatusChip } from './components/PlanStatusChip';
export { UpcomingPlans } from './components/UpcomingPlans';
export { usePlans } from './hooks/usePlans';
export { describePlanState } from './planText';
