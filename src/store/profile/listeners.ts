import type { StartListening } from '../types';

export function registerProfileListeners(_startListening: StartListening): void {}
