import type { StartListening } from '../types';

export function registerSafetyListeners(_startListening: StartListening): void {}
