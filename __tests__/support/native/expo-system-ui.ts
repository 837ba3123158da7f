export const setBackgroundColorAsync = async () => {};
