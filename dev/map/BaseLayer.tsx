import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Pattern, Rect, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';

import {
  FOREST_PATH,
  LAKE_PATH,
  LAND_PATH,
  MAIN_ROAD_PATH,
  MOTORWAY_PATH,
  URBAN_AREAS,
} from './geography';
import { formatViewBox, projectToPlane, useScene } from './projection';

/** One tile of the street grid, in meters. */
const TILE_SIZE = 1200;
const AVENUE_PATH = 'M0,160H1200M0,720H1200M210,0V1200M850,0V1200';
const STREET_PATH = `M0,430H210L850,470L1200,430M520,0V160L560,720L520,1200M210,960H850M1040,160V720
  M850,900H1200M0,900H210M370,160V440M700,720V960M210,590H550`;
const PARK_PATH =
  'M570,490L830,505V700H580ZM230,985H505L500,1180H230ZM870,180H1022V420L870,440ZM20,740H190V885H20Z';

const MAX_STREET_METERS_PER_POINT = 14;
const MIN_LABEL_METERS_PER_POINT = 30;

/** The coast, towns and roads under the routes. */
export function BaseLayer(): ReactElement {
  const scene = useScene();
  const { colours, metersPerPoint } = scene;
  const id = useId().replace(/\W/g, '');
  const hasStreets = metersPerPoint < MAX_STREET_METERS_PER_POINT;
  const getWidth = (meters: number, minPoints: number): number =>
    Math.max(meters, minPoints * metersPerPoint);

  return (
    <Svg style={StyleSheet.absoluteFill} viewBox={formatViewBox(scene)} aria-hidden>
      <Defs>
        <ClipPath id={`${id}land`}>
          <Path d={LAND_PATH} />
        </ClipPath>
        {URBAN_AREAS.map(({ name, gridAngle }) => (
          <Pattern
            key={name}
            id={id + name}
            patternUnits="userSpaceOnUse"
            patternTransform={`rotate(${gridAngle})`}
            width={TILE_SIZE}
            height={TILE_SIZE}
          >
            <Rect width={TILE_SIZE} height={TILE_SIZE} fill={colours.urbanArea} />
            <Path d={PARK_PATH} fill={colours.park} />
            <G fill="none" stroke={colours.road}>
              <Path d={STREET_PATH} strokeWidth={getWidth(11, 1)} />
              <Path d={AVENUE_PATH} strokeWidth={getWidth(24, 2)} />
            </G>
          </Pattern>
        ))}
      </Defs>
      <Path d={LAND_PATH} fill={colours.land} />
      <G clipPath={`url(#${id}land)`}>
        {URBAN_AREAS.map(({ name, path }) => (
          <Path key={name} d={path} fill={hasStreets ? `url(#${id}${name})` : colours.urbanArea} />
        ))}
      </G>
      <Path d={FOREST_PATH} fill={colours.park} />
      <Path d={LAKE_PATH} fill={colours.water} />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path d={MAIN_ROAD_PATH} stroke={colours.road} strokeWidth={getWidth(28, 2.5)} />
        <Path d={MOTORWAY_PATH} stroke={colours.motorway} strokeWidth={getWidth(40, 4)} />
      </G>
      {metersPerPoint > MIN_LABEL_METERS_PER_POINT &&
        URBAN_AREAS.map(({ name, labelPosition }) => {
          const { x, y } = projectToPlane(labelPosition);
          return (
            <Text
              key={name}
              transform={`translate(${x} ${y}) scale(${metersPerPoint})`}
              fill={colours.label}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={10}
              letterSpacing={1}
              textAnchor="middle"
            >
              {name.toUpperCase()}
            </Text>
          );
        })}
    </Svg>
  );
}
