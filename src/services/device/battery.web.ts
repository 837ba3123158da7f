import type { Battery } from './battery';

type BatteryManager = { level: number; charging: boolean };

export const battery: Battery = {
  async charge() {
    const manager = await (navigator as { getBattery?: () => Promise<BatteryManager> }).getBattery?.();
    return manager ? { percent: Math.round(manager.level * 100), plugged: manager.charging } : null;
  },
  restricted: async () => null,
};
