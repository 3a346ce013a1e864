import type { StartListening } from '../types';

export function registerBillingListeners(_startListening: StartListening): void {}
