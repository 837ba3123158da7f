import { AboutScreen } from '../screens/AboutScreen';
import { AlarmSoundsScreen } from '../screens/AlarmSoundsScreen';
import { AnchorageScreen } from '../screens/AnchorageScreen';
import { AnchoragesScreen } from '../screens/AnchoragesScreen';
import { AnchorScreen } from '../screens/AnchorScreen';
import { BarometerScreen } from '../screens/BarometerScreen';
import { BoatProfileScreen } from '../screens/BoatProfileScreen';
import { ChartAreasScreen } from '../screens/ChartAreasScreen';
import { ChartDownloadScreen } from '../screens/ChartDownloadScreen';
import { ChartScreen } from '../screens/ChartScreen';
import { ChartSourcesScreen } from '../screens/ChartSourcesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { LogbookScreen } from '../screens/LogbookScreen';
import { MaintenanceScreen } from '../screens/MaintenanceScreen';
import { MaintenanceTaskScreen } from '../screens/MaintenanceTaskScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { OverdueScreen } from '../screens/OverdueScreen';
import { PassageFormScreen } from '../screens/PassageFormScreen';
import { PassageScreen } from '../screens/PassageScreen';
import { SafetyScreen } from '../screens/SafetyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TidesScreen } from '../screens/TidesScreen';
import { TracksScreen } from '../screens/TracksScreen';
import { WatchTimerScreen } from '../screens/WatchTimerScreen';

export const ROUTES = {
  Home: HomeScreen,
  Overdue: OverdueScreen,
  Anchor: AnchorScreen,
  Anchorages: AnchoragesScreen,
  Anchorage: AnchorageScreen,
  Chart: ChartScreen,
  ChartAreas: ChartAreasScreen,
  ChartDownload: ChartDownloadScreen,
  ChartSources: ChartSourcesScreen,
  Tracks: TracksScreen,
  Logbook: LogbookScreen,
  Passage: PassageScreen,
  PassageForm: PassageFormScreen,
  More: MoreScreen,
  Tides: TidesScreen,
  WatchTimer: WatchTimerScreen,
  Barometer: BarometerScreen,
  Safety: SafetyScreen,
  Maintenance: MaintenanceScreen,
  MaintenanceTask: MaintenanceTaskScreen,
  BoatProfile: BoatProfileScreen,
  Settings: SettingsScreen,
  AlarmSounds: AlarmSoundsScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};

type WithId = {
  Anchorage: { id: string };
  MaintenanceTask: { id: string };
  /** Null shows the entries that belong to no passage. */
  Passage: { id: string | null };
  /** Null starts a new passage. */
  PassageForm: { id: string | null };
};

export type PageParams = WithId & Record<Exclude<keyof typeof ROUTES, keyof WithId>, undefined>;
