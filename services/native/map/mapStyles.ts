import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLOURS, type MapColours } from '@/constants/mapColours';

const HIDDEN = [{ visibility: 'off' }];

function createMapStyle(colours: MapColours): MapStyleElement[] {
  const createFill = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    createFill('all', colours.land),
    createFill('landscape.man_made', colours.urbanArea),
    createFill('poi.park', colours.park),
    createFill('poi.sports_complex', colours.park),
    createFill('water', colours.water),
    createFill('road', colours.road),
    createFill('road.highway', colours.motorway),
    { elementType: 'labels.text.fill', stylers: [{ color: colours.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colours.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    // The city's public transport stops would be mistaken for shuttle stops.
    { featureType: 'transit', stylers: HIDDEN },
  ];
}

export const MAP_STYLES = {
  light: createMapStyle(MAP_COLOURS.light),
  dark: createMapStyle(MAP_COLOURS.dark),
};
