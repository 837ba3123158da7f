import { create, type StoreApi } from 'zustand';
import { presence } from '../services/device/presence';

/** A service's state, for the screens. It stands still in the background, so that nothing is drawn there. */
export function mirror<State>(service: StoreApi<State>) {
  const useMirror = create<State>(() => service.getState());
  const follow = () => presence.getState().drawing && useMirror.setState(service.getState(), true);
  service.subscribe(follow);
  presence.subscribe(follow);
  return useMirror;
}
