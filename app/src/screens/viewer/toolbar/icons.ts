import AppWindow from 'lucide-react-native/icons/app-window';
import Blend from 'lucide-react-native/icons/blend';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Contrast from 'lucide-react-native/icons/contrast';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import Move from 'lucide-react-native/icons/move';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw-square';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import FlipVertical from 'lucide-react-native/icons/carets-to-axis-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Type from 'lucide-react-native/icons/type';
import Undo from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

/** Each action is named `viewer.actions.<key>`. */
export const ACTION_ICONS = {
  scroll: Layers,
  window: SunMedium,
  pan: Move,
  zoom: ZoomIn,
  distance: Ruler,
  angle: TriangleRight,
  ellipse: CircleDashed,
  probe: Crosshair,
  presets: SlidersHorizontal,
  invert: Contrast,
  rotate: RotateCw,
  flipHorizontal: FlipHorizontal,
  flipVertical: FlipVertical,
  fit: Maximize,
  actualSize: ScanSearch,
  reset: Undo,
  series: Images,
  layout: LayoutGrid,
  toggleLink: Link,
  toggleCine: Play,
  markKeyImage: Star,
  measurements: List,
  toggleFindings: Sparkles,
  toggleSmoothing: Blend,
  toggleDetails: Type,
  secondWindow: AppWindow,
  shortcuts: Keyboard,
  more: Ellipsis,
};

export type ActionName = keyof typeof ACTION_ICONS;
