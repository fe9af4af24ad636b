import { useWindowDimensions } from 'react-native';
import { LARGEST_TEXT_SCALE } from '@/lib/theme/tokens';

/** How many times its usual size the person has made text, for room that has to grow with it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
