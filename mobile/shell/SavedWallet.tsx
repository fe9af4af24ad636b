import { IsRestoringProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { WalletScreen } from '@/customer/wallet/WalletScreen';
import { CustomerTabBar } from './CustomerTabs';

/** The Wallet as it was last saved. It asks for nothing, so Firebase stays unloaded. */
export function SavedWallet({ onShown }: { onShown: () => void }) {
  useEffect(() => {
    // A frame's callback runs before that frame is painted.
    requestAnimationFrame(() => setTimeout(onShown));
  }, [onShown]);

  return (
    <IsRestoringProvider value>
      <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
        <WalletScreen />
        <CustomerTabBar current="index" />
      </View>
    </IsRestoringProvider>
  );
}
