import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { appServices } from './appServices';

registerRootComponent(() => <AppRoot services={appServices} />);
