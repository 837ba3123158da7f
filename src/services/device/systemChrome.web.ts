import type { ColourSystemChrome } from './systemChrome';

/** The page's style sheet uses these for the focus ring and for selected text. */
export const colourSystemChrome: ColourSystemChrome = async ({ page, accent }) => {
  document.body.style.setProperty('--page', page);
  document.body.style.setProperty('--accent', accent);
};
