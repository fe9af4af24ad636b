/** Our own map. Built-up areas are drawn in the `towns` colours, taken in turn. */
export const mapColors = {
  light: {
    country: '#E4EEDF',
    gaps: '#FFFFFF',
    towns: ['#F3EDEA', '#F4EBEF', '#EFEDF2', '#F4F0E6'],
    water: '#BFDDF0',
    dots: '#1B141A14',
    label: '#5F565F',
    halo: '#FAF7F7',
  },
  dark: {
    country: '#18201C',
    gaps: '#3A343E',
    towns: ['#27222A', '#2A2229', '#24222C', '#282426'],
    water: '#14283D',
    dots: '#F5F1F412',
    label: '#B8AFB8',
    halo: '#211D24',
  },
} as const;

export const markerShadow = { boxShadow: '0 2px 5px #0D080C4D' };
