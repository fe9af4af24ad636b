import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Grid } from '@/components/ui/Grid';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { Linked } from './charts/Linked';
import { beforeText, cellDetail, cellText, changeOf, changeText } from './describe/cells';
import type { Headline } from './describe/description';

function Tile({ headline }: { headline: Headline }) {
  const { label, value, before, href } = headline;
  const change = changeOf(headline);

  return (
    <Linked href={href} className="grow">
      <Panel role="group" aria-label={label} padded={false} className="grow gap-1 py-4 pe-2 ps-4">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display">{cellText(value)}</Text>
          {typeof value === 'object' && (
            <Text variant="small" tone="muted">
              {cellDetail(value)}
            </Text>
          )}
        </View>
        {before !== undefined && (
          <View className="min-h-6 flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-1">
            {change && (change > 0 || !headline.unfinished) ? (
              <Badge
                label={changeText(headline)}
                tone={change > 0 ? 'success' : 'neutral'}
                icon={change > 0 ? TrendingUp : TrendingDown}
              />
            ) : null}
            <Text variant="caption" tone="muted">
              {beforeText(headline)}
            </Text>
          </View>
        )}
      </Panel>
    </Linked>
  );
}

type Props = { headlines: Headline[] };

/** The figures that matter most, each against an earlier time where there is one. */
export function Headlines({ headlines }: Props) {
  return (
    <Grid minItemWidth={136} maxColumns={Math.min(headlines.length, 4)}>
      {headlines.map((headline) => (
        <Tile key={headline.label} headline={headline} />
      ))}
    </Grid>
  );
}
