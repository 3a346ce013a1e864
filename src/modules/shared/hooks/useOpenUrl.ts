import { openURL } from 'expo-linking';

import { useShowToast } from '@/components';

import { useAdapters } from './useAdapters';

/** Returns a function that opens a URL in another app. A path, such as "/terms", is our page. */
export function useOpenUrl(): (url: string) => void {
  const { apiUrl } = useAdapters();
  const showToast = useShowToast();
  return (url) => {
    openURL(url.startsWith('/') ? apiUrl + url : url).catch(() =>
      showToast({ icon: 'alert-circle', text: 'No app on this phone can open that.' }),
    );
  };
}
