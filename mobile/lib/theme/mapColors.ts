/** The colours of our own map. */
export const mapColors = {
  light: {
    country: '#DFECD9',
    gaps: '#FFFFFF',
    builtUp: '#F8F5F1',
    districts: ['#F3EAE4', '#F5E7ED', '#ECE9F2', '#F4EFDF'],
    water: '#BFDDF0',
    dots: '#1B141A14',
    label: '#5F565F',
    halo: '#FAF7F7',
  },
  dark: {
    country: '#19251F',
    gaps: '#1A171C',
    builtUp: '#221E25',
    districts: ['#2F2A31', '#342932', '#2B2937', '#322D2C'],
    water: '#17344F',
    dots: '#F5F1F412',
    label: '#B8AFB8',
    halo: '#26212A',
  },
} as const;

export const markerShadow = { boxShadow: '0 2px 5px #0D080C4D' };
