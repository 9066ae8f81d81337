function defineGradient(id: string, axis: 'x' | 'y', colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const endPoint = axis === 'x' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${endPoint}>${stops.join('')}</linearGradient>`;
}

const FILTER_ATTRIBUTES =
  'x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB"';

/** The gradients and filters that the scenes refer to. Filter lengths are in centimetres. */
export const DEFINITIONS = `<defs>
  ${defineGradient('chrome', 'x', ['#737a7d', '#f1f3f2', '#a7adae', '#62686b'])}
  ${defineGradient('brass', 'x', ['#9c7430', '#f3d993', '#cba352', '#8c6628'])}
  ${defineGradient('copper', 'x', ['#743a1c', '#e39a66', '#8c4722'])}
  ${defineGradient('rotten-wood', 'y', ['#22160e', '#5e4026', '#b98d58', '#d2ab74'])}
  ${defineGradient('shade', 'y', ['#1c140c12', '#1c140c52'])}
  ${defineGradient('sky', 'y', ['#f4f8ee', '#b7dbf3'])}
  <radialGradient id="daylight" cx="0.6" cy="0.28" r="0.9">
    <stop stop-color="#fffbe8" stop-opacity="0.2"/>
    <stop offset="0.45" stop-color="#808080" stop-opacity="0"/>
    <stop offset="1" stop-color="#140e08" stop-opacity="0.3"/>
  </radialGradient>
  <filter id="blur" ${FILTER_ATTRIBUTES}><feGaussianBlur stdDeviation="1.2"/></filter>
  <filter id="shadow" ${FILTER_ATTRIBUTES}>
    <feDropShadow dx="-0.9" dy="-1.3" stdDeviation="0.8" flood-opacity="0.4"/>
  </filter>
</defs>`;
