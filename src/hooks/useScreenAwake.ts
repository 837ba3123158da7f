import { useEffect } from 'react';
import { keepAwake } from '../services/device/keepAwake';

export function useScreenAwake(tag: 'anchor' | 'mob', wanted: boolean) {
  useEffect(() => (wanted ? keepAwake(tag) : undefined), [tag, wanted]);
}
