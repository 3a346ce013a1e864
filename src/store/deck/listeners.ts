import type { StartListening } from '../types';

export function registerDeckListeners(_startListening: StartListening): void {}
