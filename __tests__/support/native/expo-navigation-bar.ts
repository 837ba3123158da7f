import { phone } from '../phone';

/** The library passes on only what differs from its last call, whatever has become of the window since. */
function setterOf(name) {
  let believed;
  return (value) => {
    if (value !== believed) phone.navigationBar[name] = believed = value;
  };
}

export const NavigationBar = { setStyle: setterOf('style'), setHidden: setterOf('hidden') };
