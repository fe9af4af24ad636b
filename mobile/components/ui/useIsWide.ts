import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/lib/theme/tokens';

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
