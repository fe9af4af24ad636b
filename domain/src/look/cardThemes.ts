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

// Pale faces would glare at night, and the ink face would sink into the page.
const dark: Record<CardTheme, CardColors> = {
  ...light,
  berry: card('#861A4A', '#FFF1F6', '#6A133A', '#FFC9DE', '#CC6C96'),
  amber: card('#6E4708', '#FFF3D6', '#553605', '#FFD772', '#B88E42'),
  mint: card('#0F5F55', '#E6FCF3', '#0A4841', '#A9E9CC', '#56A593'),
  sky: card('#174E80', '#EAF5FF', '#103B63', '#B0DAFB', '#6197C7'),
  violet: card('#4B3396', '#F5F0FF', '#3A2678', '#DACCFF', '#957FDA'),
  coral: card('#8C3519', '#FFF0EA', '#6F2811', '#FFC4AF', '#CC7D61'),
  ink: card('#36313D', '#F7F3F6', '#27232C', '#EFD08C', '#857D8D'),
};

export const cardThemes = { light, dark };
