import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../../constants/tokens.ts';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

export type ViewerLayout = 'portrait' | 'landscape' | 'desktop';

export function useViewerLayout(): ViewerLayout {
  const { width, height } = useWindowDimensions();
  // A keyboard can make an upright phone's window wider than it is high.
  if (height < MAX_PHONE_LANDSCAPE_HEIGHT && width > MAX_PHONE_LANDSCAPE_HEIGHT)
    return 'landscape';
  return width >= breakpoints.desktop ? 'desktop' : 'portrait';
}
