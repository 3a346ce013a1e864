import { useState } from 'react';

import { loadOlderMessages } from '@/store/chat/history';
import { hasOlderMessages, type Thread } from '@/store/chat/threads';
import { useAppDispatch } from '@/store/hooks';

export interface OlderHistory {
  status: 'idle' | 'loading' | 'failed';
  loadPage: () => Promise<void>;
}

export function useOlderHistory(matchId: string, messages: Thread): OlderHistory {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<OlderHistory['status']>('idle');

  async function loadPage(): Promise<void> {
    if (status === 'loading' || !hasOlderMessages(messages)) return;
    setStatus('loading');
    try {
      await dispatch(loadOlderMessages(matchId));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, loadPage };
}
