import { clsx } from 'clsx';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsWide } from '@/components/ui/useIsWide';
import { useOffice } from '@/lib/session/useOffice';
import { NumberSheet } from './NumberSheet';
import { RecentActions } from './RecentActions';
import { Scanner } from './Scanner';
import type { RecentAction } from './till';
import { TillResult } from './TillResult';
import { UndoSheet } from './UndoSheet';
import { useTill } from './useTill';

/** The till. A phone shows the camera or the customer; a wide screen keeps scanning beside them. */
export function ScanScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { channel } = useOffice();
  const { till, earlier, report, busy, checking, see, greet, next, undone } = useTill();
  const [typing, setTyping] = useState(false);
  const [undoing, setUndoing] = useState<RecentAction | null>(null);

  const { scanned, outcome, ofTurn } = till;
  const hasResult = Boolean(scanned ?? outcome);
  const showsCamera = isWide || !scanned;
  const [lastAction] = ofTurn;
  const recent = !scanned && <RecentActions actions={earlier} onUndo={setUndoing} />;

  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({ y: 0, animated: false }), [outcome, hasResult]);

  const footer = hasResult && (
    <>
      {lastAction && (
        <Button
          icon={Undo2}
          variant="secondary"
          label={t('common.undo')}
          disabled={busy}
          onPress={() => setUndoing(lastAction)}
        />
      )}
      <Button
        icon={ScanLine}
        variant="tinted"
        className="flex-1"
        label={t('scan.next')}
        disabled={busy}
        onPress={next}
      />
    </>
  );

  return (
    <Screen
      root
      scroll={false}
      width={isWide ? 'wide' : 'narrow'}
      title={t('scan.title')}
      subtitle={channel.name}
      footer={footer}
    >
      <ScrollView ref={page} contentContainerClassName="grow gap-3 px-4 pb-4 pt-1">
        <View className={clsx('grow', isWide ? 'flex-row-reverse gap-6' : 'gap-3')}>
          <View className={clsx(isWide ? 'flex-1 gap-3' : !hasResult && 'hidden')}>
            {hasResult && <TillResult till={till} busy={busy} report={report} />}
            {isWide && !hasResult && (
              <EmptyState
                icon={ScanLine}
                title={t('scan.ready.title')}
                message={t('scan.ready.message')}
              />
            )}
            {isWide && recent}
          </View>
          {/* Hidden rather than removed, so that the next customer does not wait for the camera. */}
          <View className={clsx('gap-3', isWide ? 'flex-1' : 'grow', !showsCamera && 'hidden')}>
            <Scanner
              checking={checking}
              onCode={(code) => showsCamera && !typing && !undoing && see(code)}
              onType={() => setTyping(true)}
            />
          </View>
        </View>
        {!isWide && recent}
      </ScrollView>
      {typing && <NumberSheet onClose={() => setTyping(false)} onFound={greet} />}
      {undoing && (
        <UndoSheet
          action={undoing}
          onClose={() => setUndoing(null)}
          onUndone={() => undone(undoing)}
        />
      )}
    </Screen>
  );
}
