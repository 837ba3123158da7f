import { alarmBoard } from '../services/alarms/alarms';
import { failedRoutes } from '../services/alarms/routes';
import { mirror } from './mirror';

export const useAlarmBoard = mirror(alarmBoard);
export const useFailedRoutes = mirror(failedRoutes);
