import { useHasSidebar } from '../ui/sidebar';
import { useFoldLayout } from './useFoldLayout';

/** Where a screen with a grate has its controls: above and below it, beside it, or on the lid. */
export function useLayoutKind(): 'stacked' | 'sidebar' | 'folded' {
  const isFolded = useFoldLayout() !== null;
  const hasSidebar = useHasSidebar();
  if (isFolded) return 'folded';
  return hasSidebar ? 'sidebar' : 'stacked';
}
