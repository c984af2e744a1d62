import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import * as Reanimated from 'react-native-reanimated';

import { nativeMap } from '.';

const mockAnimateToRegion = jest.fn();

// The library publishes no Jest mock. These stand in for its three components.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { Animated } = require('react-native');
  const createMock = (testID) =>
    class MapComponent extends Component {
      animateToRegion = mockAnimateToRegion;
      render() {
        return createElement('View', { ...this.props, testID });
      }
    };
  return {
    __esModule: true,
    default: createMock('map'),
    MarkerAnimated: Animated.createAnimatedComponent(createMock('marker')),
    Polyline: createMock('polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

const { MapView, Marker, Polyline } = nativeMap;
const BOUNDS = { south: 14, west: -18, north: 15, east: -16 };
const REGION = { latitude: 14.5, longitude: -17, latitudeDelta: 1, longitudeDelta: 2 };
const CONTENT = <Text>L1</Text>;

function createMap(props = {}) {
  return (
    <MapView bounds={BOUNDS} colourScheme="light" isInteractive {...props}>
      {null}
    </MapView>
  );
}

function createMarker(lat, content = CONTENT) {
  return (
    <Marker position={{ lat, lon: -17 }} zIndex={1} accessibilityLabel="Bus">
      {content}
    </Marker>
  );
}

function getProps(testID) {
  return screen.getByTestId(testID).props;
}

function loadMap() {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function reduceMotion() {
  jest.spyOn(Reanimated, 'useReducedMotion').mockReturnValue(true);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('MapView', () => {
  it('opens the Google provider on the bounds', () => {
    render(createMap());

    expect(getProps('map')).toMatchObject({ provider: 'google', initialRegion: REGION });
  });

  it('does not ask the SDK to locate the phone', () => {
    render(createMap());

    expect(getProps('map').showsUserLocation).toBeUndefined();
  });

  it('applies the dark style', () => {
    render(createMap({ colourScheme: 'dark' }));

    expect(getProps('map').customMapStyle[0].stylers).toEqual([{ color: '#101D1A' }]);
  });

  it('does not move the camera before the map has a size', () => {
    render(createMap());

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('animates the camera to new bounds', () => {
    render(createMap());
    loadMap();

    screen.rerender(createMap({ bounds: { ...BOUNDS, north: 16 } }));

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      { latitude: 15, longitude: -17, latitudeDelta: 2, longitudeDelta: 2 },
      400,
    );
  });

  it('leaves the camera alone when it renders with the same bounds', () => {
    render(createMap());
    loadMap();

    screen.rerender(createMap());

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('moves the camera at once under reduced motion', () => {
    reduceMotion();
    render(createMap());

    loadMap();

    expect(mockAnimateToRegion).toHaveBeenCalledWith(REGION, 0);
  });

  it('reports the viewport after a gesture', () => {
    const onViewportChange = jest.fn();
    render(createMap({ onViewportChange }));

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', REGION, { isGesture: true });

    expect(onViewportChange).toHaveBeenCalledWith({ bounds: BOUNDS, isGesture: true });
  });
});

describe('Marker', () => {
  it('is between two positions while it glides', () => {
    render(createMarker(14));

    screen.rerender(createMarker(15));
    advanceTimers(600);

    expect(getProps('marker').coordinate.latitude).toBeCloseTo(14.5, 1);
  });

  it('ends its glide on the new position', () => {
    render(createMarker(14));

    screen.rerender(createMarker(15));
    advanceTimers(1300);

    expect(getProps('marker').coordinate).toEqual({ latitude: 15, longitude: -17 });
  });

  it('jumps to the new position under reduced motion', () => {
    reduceMotion();
    render(createMarker(14));

    screen.rerender(createMarker(15));
    advanceTimers(20);

    expect(getProps('marker').coordinate.latitude).toBe(15);
  });

  it('stops rasterizing its content once it is drawn', () => {
    render(createMarker(14));

    advanceTimers(500);

    expect(getProps('marker').tracksViewChanges).toBe(false);
  });

  it('rasterizes its content again when it changes', () => {
    render(createMarker(14));
    advanceTimers(500);

    screen.rerender(createMarker(14, <Text>L2</Text>));

    expect(getProps('marker').tracksViewChanges).toBe(true);
  });
});

describe('Polyline', () => {
  it("gives a dotted line's pattern in the platform's unit", () => {
    const points = [
      { lat: 14, lon: -17 },
      { lat: 14.002, lon: -17 },
    ];

    render(<Polyline points={points} colour="#000000" width={4} zIndex={1} isDotted />);

    expect(getProps('polyline').lineDashPattern).toEqual(Platform.OS === 'ios' ? [9, 9] : [1, 8]);
  });
});
