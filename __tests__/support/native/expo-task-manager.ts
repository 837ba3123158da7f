import { phone } from '../phone';

export const defineTask = (name, handler) => void phone.taskHandlers.set(name, handler);
