import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { Linked } from './charts/Linked';
import type { Insight } from './describe/description';

const LOOKS: Record<Insight['kind'], { icon: LucideIcon; tone: Tone }> = {
  bestCoupon: { icon: Trophy, tone: 'success' },
  bestPip: { icon: Megaphone, tone: 'accent' },
  quietDay: { icon: CalendarClock, tone: 'info' },
  lapsed: { icon: Moon, tone: 'warning' },
};

type Props = { insights: Insight[] };

/** What stands out, in sentences that each lead to a next step. */
export function Insights({ insights }: Props) {
  return (
    <Grid minItemWidth={300} maxColumns={Math.min(insights.length, insights.length === 3 ? 3 : 2)}>
      {insights.map(({ kind, title, text, action }) => (
        <Linked key={kind} href={action.href} className="grow">
          <Panel className="grow flex-row">
            <IconDisc {...LOOKS[kind]} />
            <View className="flex-1 gap-1">
              <Text variant="overline" tone="muted">
                {title}
              </Text>
              <Text variant="small" className="grow">
                {text}
              </Text>
              <View className="flex-row items-center gap-1 pt-0.5">
                <Text variant="label" tone="accent" className="shrink">
                  {action.label}
                </Text>
                <Icon icon={ArrowRight} size={16} tone="accent" strokeWidth={2} />
              </View>
            </View>
          </Panel>
        </Linked>
      ))}
    </Grid>
  );
}
