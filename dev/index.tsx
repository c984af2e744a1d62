import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { use, type ReactElement } from 'react';

import { useDeviceState } from './controls/deviceState';
import { exposeTestBridge } from './controls/testBridge';
import { DevApp } from './DevApp';
import { startPushDelivery } from './push/pushDelivery';
import { persistSystemState } from './push/systemState';
import { createStandInServices, type StandInServices } from './standIns/services';

const DEFAULT_API_PORT = 3000;

/** A phone reaches the dev server on the machine that served its bundle. */
function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
}

async function loadServices(): Promise<StandInServices> {
  await useDeviceState.persist.rehydrate();
  const services = createStandInServices(useDeviceState.getState().apiUrl ?? getDevApiUrl());
  await persistSystemState(services);
  startPushDelivery(services);
  exposeTestBridge(services);
  return services;
}

const servicesPromise = loadServices();

function DevRoot(): ReactElement {
  return <DevApp services={use(servicesPromise)} />;
}

registerRootComponent(DevRoot);
