import { uniq } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';

/** Returns the distinct change order ids of the URL's `ids` parameter. */
export function useChangeOrderIds(): string[] {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return uniq(ids.split(','));
}
