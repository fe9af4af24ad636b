import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  error?: string | null;
  children?: ReactNode;
};

/** Asks before something that is hard to take back, and stays open to show a failure. */
export function ConfirmSheet({
  open,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  destructive,
  icon,
  loading,
  disabled,
  error,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      footer={
        <View className="flex-1 gap-2">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </View>
      }
    >
      <View className="flex-row items-center gap-4">
        {icon && <IconDisc icon={icon} tone={destructive ? 'danger' : 'accent'} size={48} />}
        <Text tone="muted" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
