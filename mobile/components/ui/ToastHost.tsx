import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { dismissToast, useToast } from './toast';

const GLANCE_MS = 4000;
const DECISION_MS = 8000;
const ABOVE_BARS = 84;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 16,
    right: 16,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // Taps reach the screen below unless the toast has a button of its own.
  passive: { pointerEvents: 'none' },
  active: { pointerEvents: 'box-none' },
});

/** Draws the current toast, clear of tab bars, pinned footers and the keyboard. */
export function ToastHost() {
  const { current } = useToast();
  const insets = useSafeAreaInsets();
  const action = current?.action;
  const failed = current?.tone === 'danger';

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(dismissToast, action || failed ? DECISION_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [current, action, failed]);

  return (
    <KeyboardAvoidingView
      role="status"
      behavior="padding"
      style={[styles.layer, action ? styles.active : styles.passive]}
    >
      {current && (
        <View
          className={clsx(
            'min-h-12 max-w-full flex-row items-center gap-2.5 rounded-panel border border-line bg-surface ps-4 web:motion-safe:animate-rise',
            action ? 'pe-1' : 'pe-4',
          )}
          style={[shadows.floating, { marginBottom: insets.bottom + ABOVE_BARS }]}
        >
          <Icon
            icon={failed ? CircleAlert : CircleCheck}
            tone={failed ? 'danger' : 'success'}
            strokeWidth={2}
          />
          <Text variant="label" className="shrink py-3">
            {current.message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="ghost"
              size="sm"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
