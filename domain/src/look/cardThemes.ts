import type { CardTheme } from '../channels/model';

type CardColors = {
  face: string;
  /** Text, on the face and on the strip. */
  ink: string;
  /** The inset that holds the stamps. */
  strip: string;
  earned: string;
  empty: string;
};

const card = (face: string, ink: string, strip: string, earned: string, empty: string) => ({
  face,
  ink,
  strip,
  earned,
  empty,
});

const light: Record<CardTheme, CardColors> = {
  berry: card('#A81F5B', '#FFFFFF', '#8A174A', '#FFD9E8', '#DE7FA8'),
  amber: card('#FFD772', '#462900', '#FFEAB2', '#744300', '#A37722'),
  mint: card('#A9E9CC', '#073D2B', '#D5F7E6', '#0B6447', '#429074'),
  sky: card('#B0DAFB', '#0A3156', '#DAEEFE', '#124F87', '#4E86B8'),
  violet: card('#5B3FB0', '#FFFFFF', '#483091', '#E6DCFF', '#A38FE3'),
  coral: card('#FFB59C', '#521806', '#FFDCCE', '#942F10', '#B66247'),
  forest: card('#1F5742', '#F5FBF0', '#164232', '#D5EFA8', '#6FA088'),
  ink: card('#26222B', '#F7F3F6', '#38333F', '#EFD08C', '#908898'),
};

// A card keeps its colours in the dark, as a real one would. Only ink would sink into the page.
const dark = { ...light, ink: card('#3A3442', '#F7F3F6', '#2A2630', '#EFD08C', '#898191') };

export const cardThemes = { light, dark };
