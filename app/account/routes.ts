import type { AccountParamList } from '@/types/navigation/account';
import type { RouteTable } from '@/types/navigation/root';
import { MODAL_OPTIONS } from '../navigation/screenOptions';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PaywallScreen } from './PaywallScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

export const ACCOUNT_ROUTES: RouteTable<AccountParamList> = {
  Settings: { component: SettingsScreen },
  ProfileForm: { component: ProfileFormScreen, options: MODAL_OPTIONS },
  SyncStatus: { component: SyncStatusScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  About: { component: AboutScreen },
  Paywall: { component: PaywallScreen, options: MODAL_OPTIONS },
};
