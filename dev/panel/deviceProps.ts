import type { SimulatedDevice } from '../browser/simulatedDevice';

export interface DeviceProps {
  device: SimulatedDevice;
}
