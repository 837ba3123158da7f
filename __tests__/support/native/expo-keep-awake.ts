import { phone } from '../phone';

export const activateKeepAwakeAsync = async (tag) => void phone.keptAwake.add(tag);
export const deactivateKeepAwake = async (tag) => void phone.keptAwake.delete(tag);
