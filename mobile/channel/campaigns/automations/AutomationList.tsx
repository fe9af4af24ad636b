import { AUTOMATION_KINDS } from '@pipfold/domain/automations/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid } from '@/components/ui/Grid';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { AutomationCard } from './AutomationCard';
import { useAutomations } from './queries';

/** The four pips that send themselves. */
export function AutomationList() {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Text variant="small" tone="muted">
        {t('automations.intro')}
      </Text>
      <QueryView query={useAutomations()}>
        {(automations) => (
          <Grid minItemWidth={320} maxColumns={2}>
            {AUTOMATION_KINDS.map((kind) => (
              <AutomationCard
                key={kind}
                kind={kind}
                saved={automations.find((automation) => automation.kind === kind)}
              />
            ))}
          </Grid>
        )}
      </QueryView>
    </View>
  );
}
