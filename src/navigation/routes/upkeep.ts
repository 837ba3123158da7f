import { AboutScreen } from '../../screens/AboutScreen';
import { AlarmSoundsScreen } from '../../screens/AlarmSoundsScreen';
import { BoatProfileScreen } from '../../screens/BoatProfileScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { LicencesScreen } from '../../screens/LicencesScreen';
import { MaintenanceScreen } from '../../screens/MaintenanceScreen';
import { MaintenanceTaskScreen } from '../../screens/MaintenanceTaskScreen';
import { MoreScreen } from '../../screens/MoreScreen';
import { OverdueScreen } from '../../screens/OverdueScreen';
import { SafetyScreen } from '../../screens/SafetyScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      More: undefined;
      Overdue: undefined;
      Safety: undefined;
      Maintenance: undefined;
      MaintenanceTask: { id: string };
      BoatProfile: undefined;
      Settings: undefined;
      AlarmSounds: undefined;
      About: undefined;
      Licences: undefined;
    }
  }
}

export const upkeepRoutes = {
  Home: HomeScreen,
  More: MoreScreen,
  Overdue: OverdueScreen,
  Safety: SafetyScreen,
  Maintenance: MaintenanceScreen,
  MaintenanceTask: MaintenanceTaskScreen,
  BoatProfile: BoatProfileScreen,
  Settings: SettingsScreen,
  AlarmSounds: AlarmSoundsScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
} satisfies Routes;
