import type { StartListening } from '../types';

export function registerChatListeners(_startListening: StartListening): void {}
