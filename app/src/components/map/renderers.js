import { HAS_PLATFORM_MAP } from '../../config.js';
import OutlineMap from './outline/OutlineMap.js';
import OutlineMiniMap from './outline/OutlineMiniMap.js';
import PlatformMap from './platform/PlatformMap.js';
import PlatformMiniMap from './platform/PlatformMiniMap.js';

export const FullMap = HAS_PLATFORM_MAP ? PlatformMap : OutlineMap;
export const SmallMap = HAS_PLATFORM_MAP ? PlatformMiniMap : OutlineMiniMap;
