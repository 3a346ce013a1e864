import type { StartListening } from '../types';

export function registerPlansListeners(_startListening: StartListening): void {}
