export interface MapColours {
  land: string;
  urbanArea: string;
  park: string;
  water: string;
  road: string;
  motorway: string;
  label: string;
  riderPosition: string;
  markerOutline: string;
  /** Keeps a route visible when its line's colour is close to the land's. */
  routeOutline: string;
  namePlate: string;
}

/** The base map is muted so that line colours stand out. */
export const MAP_COLOURS: Record<'light' | 'dark', MapColours> = {
  light: {
    land: '#F1F1E8',
    urbanArea: '#EBEDE4',
    park: '#D9E9D0',
    water: '#C5E1E6',
    road: '#FFFFFF',
    motorway: '#FBEBC0',
    label: '#3D6B60',
    riderPosition: '#1F6FE5',
    markerOutline: '#FFFFFF',
    routeOutline: '#FFFFFF',
    namePlate: '#FFFFFFE0',
  },
  dark: {
    land: '#101D1A',
    urbanArea: '#13221E',
    park: '#142E24',
    water: '#0A2730',
    road: '#223630',
    motorway: '#35483C',
    label: '#9DB8B1',
    riderPosition: '#4D94FF',
    markerOutline: '#EAF3F0',
    routeOutline: '#6F8C84',
    namePlate: '#0B1614E0',
  },
};
