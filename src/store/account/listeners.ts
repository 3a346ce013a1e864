import type { StartListening } from '../types';

export function registerAccountListeners(_startListening: StartListening): void {}
