import type { StartListening } from '../types';

export function registerOutboxListeners(_startListening: StartListening): void {}
