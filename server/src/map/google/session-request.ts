import { MAP_PALETTES } from '../map-palettes.js';
import type { ColorScheme } from '../map.schemas.js';

/** The body of `createSession`: a road map in the app's colours, without icons that would compete with its pins. */
export const buildSessionRequest = (colorScheme: ColorScheme): object => {
  const { land, street, park, water, border, label } = MAP_PALETTES[colorScheme];
  return {
    mapType: 'roadmap',
    language: 'en-GB',
    region: 'GB',
    imageFormat: 'png',
    scale: 'scaleFactor2x',
    highDpi: true,
    styles: [
      { elementType: 'geometry', stylers: [{ color: land }] },
      { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
      { elementType: 'labels.text.fill', stylers: [{ color: label }] },
      { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
      { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
      { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
      { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
      { featureType: 'road', elementType: 'geometry', stylers: [{ color: street }] },
      { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    ],
  };
};
