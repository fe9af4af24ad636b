import { isAutomationKind } from '@pipfold/domain/automations/model';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { AutomationEditor } from './AutomationEditor';
import { useAutomations } from './queries';

/** Opens an automatic pip's editor once what was saved for it is known. */
export function AutomationScreen() {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const automations = useAutomations();

  if (!isAutomationKind(kind)) return <Redirect href="/office/campaigns?show=automatic" />;
  if (!automations.data) {
    return (
      <Screen width="wide" title={t(`automations.kinds.${kind}.name`)}>
        <QueryView query={automations} />
      </Screen>
    );
  }
  const saved = automations.data.find((automation) => automation.kind === kind);
  return <AutomationEditor key={kind} kind={kind} saved={saved} />;
}
