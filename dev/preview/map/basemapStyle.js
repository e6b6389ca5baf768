export function createBasemapStyle({ isDark }) {
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': isDark ? '#141B33' : '#EEF0F4' } },
    ],
  };
}
