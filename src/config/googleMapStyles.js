// Google's own shop and station icons would compete with the app's pins.
const HIDDEN_LABELS = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

function createMapStyle({ land, park, water, road, motorway, label }) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative.country', elementType: 'geometry.stroke', stylers: [{ color: label }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: motorway }] },
    ...HIDDEN_LABELS,
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: '#EEF0F4',
  park: '#D5EBD3',
  water: '#B9D7F6',
  road: '#FFFFFF',
  motorway: '#D3DAEE',
  label: '#525C80',
});

export const DARK_MAP_STYLE = createMapStyle({
  land: '#101833',
  park: '#13302B',
  water: '#0B2A55',
  road: '#222E58',
  motorway: '#3A4880',
  label: '#A7B0D3',
});
