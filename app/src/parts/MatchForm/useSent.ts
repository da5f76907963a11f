import {useToast} from 'components/Toast';
import {useAppNavigation} from 'navigation/hooks';
import {haptic} from 'services/haptics';

/** What a form does once the server has taken it: says so, and goes back. */
export function useSent(message: string): () => void {
  const toast = useToast();
  const navigation = useAppNavigation();
  return () => {
    haptic('success');
    toast(message);
    navigation.goBack();
  };
}
