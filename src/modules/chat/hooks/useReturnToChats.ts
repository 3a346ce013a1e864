import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the chat for the Chats tab, wherever the chat was opened from. */
export function useReturnToChats(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
}
