export const NavigationBar = { setStyle() {} };
