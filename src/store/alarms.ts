import { alarmBoard } from '../services/alarms/alarms';
import { loudness } from '../services/alarms/loudness';
import { failedRoutes } from '../services/alarms/routes';
import { phoneSurvey } from '../services/alarms/survey';
import { mirror } from './mirror';

export const useAlarmBoard = mirror(alarmBoard);
export const useFailedRoutes = mirror(failedRoutes);
export const useLoudness = mirror(loudness);
export const usePhoneSurvey = mirror(phoneSurvey);
