import './global.css';
import '@/lib/i18n/setup';
import { ExpoRoot } from 'expo-router';
import { provideServices, type AppServices } from '@/lib/services';
import { Launch } from '@/shell/Launch';

// Routes load with the first bundle; `lazyScreen` defers the screens behind them.
const routes = require.context('./app', true, /\.tsx$/, 'sync');

type Props = { services: AppServices };

/** The whole app, on the services that its entry point hands in. */
export function AppRoot({ services }: Props) {
  provideServices(services);
  return (
    <Launch>
      <ExpoRoot context={routes} />
    </Launch>
  );
}
