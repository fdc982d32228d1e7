export const en = {
  floor: 'Floor area',
  ceiling: 'Ceiling area',
  wall: 'Wall area',
  wall_to_height: 'Wall to a height',
  perimeter: 'Perimeter',
  skirting: 'Skirting length',
  door_count: 'Door count',
  window_count: 'Window count',
  property_area: 'Property area',
};
