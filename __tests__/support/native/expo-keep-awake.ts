import { nativeCalls, phone } from '../phone';

const native = nativeCalls();
/** The library's own list, which outlives a window. Only the first tag on it touches the window. */
const tags = new Set();

export const activateKeepAwakeAsync = native('awake.on', (tag) => {
  if (!tags.size || phone.keptAwake.size) phone.keptAwake.add(tag);
  tags.add(tag);
});
export const deactivateKeepAwake = native('awake.off', (tag) => {
  tags.delete(tag);
  phone.keptAwake.delete(tag);
});
